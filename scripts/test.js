const { installChromium } = require('./browser');
const { bundle } = require('./bundle');
const { installPackages } = require('./install');
const { run } = require('./run');

installPackages();
installChromium();
run('npx', ['prettier', '--check', '.']);
run('npx', ['eslint', '--max-warnings', '0', '.']);
run('npx', ['tsc']);
bundle({ services: 'live', platforms: ['all'], folder: 'dist' });
bundle({ services: 'standin', platforms: ['web'], folder: '.cache/demo' });
run('npx', ['jest']);
run('npx', ['playwright', 'test']);
