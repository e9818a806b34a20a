import { readdirSync, readFileSync } from 'node:fs';

/** The files that went into a bundle, which `npm test` builds before it runs these. */
function sourcesOf(build, platform) {
  const folder = `${build}/_expo/static/js/${platform}`;
  return readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(`${folder}/${file}`, 'utf8')).sources);
}

const isDevOnly = (file) => /^\/(dev|test|bench)\//.test(file);

test.each(['ios', 'android', 'web'])('the %s release holds nothing from dev/ or test/', (platform) => {
  const sources = sourcesOf('dist', platform);
  expect(sources).toContain('/shared/config/wiring.ts');
  expect(sources.filter(isDevOnly)).toEqual([]);
});

test('the same check finds the stand-ins in the demo build', () => {
  expect(sourcesOf('.cache/demo', 'web').filter(isDevOnly)).toContain('/dev/wiring.standin.ts');
});
