const { installPackages } = require('./install');
const { run } = require('./run');

const [services, ...expoArgs] = process.argv.slice(2);

// The server stays on loopback unless `--lan` asks for a phone on the same network.
const onLan = expoArgs.includes('--lan');

installPackages();
run('npx', ['expo', 'start', '--web', ...(onLan ? [] : ['--localhost']), ...expoArgs], {
  FLORIN_SERVICES: services,
  ...(onLan ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
});
