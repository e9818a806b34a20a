import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Real replies belong to their publishers, so they lie outside the repository and a clone may lack them. */
const FOLDER = path.resolve(__dirname, '../../../shared/feeds/samples');

export const hasSamples = existsSync(FOLDER);

export const sampleNames = hasSamples ? readdirSync(FOLDER) : [];

export function readSample(name) {
  return readFileSync(path.join(FOLDER, name), 'utf8');
}
