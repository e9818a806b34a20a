// Writes the flags that the app needs to assets/data/flags.json. Run: npx tsx scripts/flags.ts
import { readFileSync, writeFileSync } from 'node:fs';
import { countries, currencyCodes, issuerOf } from '../engine';

function readPackageFile(file: string): string {
  return readFileSync(require.resolve(`circle-flags/${file}`), 'utf8');
}

/** Drops the round mask: every flag gives it the same id, and ids collide on a web page. */
function shapesOf(code: string): string {
  const svg = readPackageFile(`flags/${code.toLowerCase()}.svg`);
  const shapes = /<g mask="url\(#a\)">(.+)<\/g>/s.exec(svg)?.[1];
  if (!shapes) throw new Error(`The flag of ${code} is not one masked group`);
  return shapes.replaceAll('"', "'");
}

const codes = new Set([...countries.map((country) => country.code), ...currencyCodes.map(issuerOf)]);
const flags = {
  source: 'https://github.com/HatScripts/circle-flags',
  license: readPackageFile('LICENSE.md'),
  shapes: Object.fromEntries([...codes].sort().map((code) => [code, shapesOf(code)])),
};

writeFileSync(`${__dirname}/../assets/data/flags.json`, `${JSON.stringify(flags, null, 2)}\n`);
