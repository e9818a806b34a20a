import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { inflateRawSync } from 'node:zlib';

const root = path.join(__dirname, '../..');

function run(tool, args, cwd) {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });
}

/** Generates the Android and iOS projects in a temporary folder, and returns its path. It needs no SDK. */
export function prebuild() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'florin-prebuild-'));
  for (const entry of ['app.json', 'package.json', 'plugins', 'assets/images']) {
    fs.cpSync(path.join(root, entry), path.join(folder, entry), { recursive: true });
  }
  fs.symlinkSync(path.join(root, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  run('cli', ['prebuild', '--no-install'], folder);
  return folder;
}

function linkedAndroidFolders() {
  const list = (command) =>
    JSON.parse(run('autolinking', [command, '--platform', 'android', '--json'], root));
  return [
    ...list('resolve').modules.flatMap((module) => module.projects),
    ...Object.values(list('react-native-config').dependencies).map((library) => library.platforms.android),
  ].map((project) => project.sourceDir);
}

/** An .aar is a zip. An entry's deflated text follows its name and an extra field, whose length precedes the name. */
function manifestInArchive(file) {
  const zip = fs.readFileSync(file);
  const name = 'AndroidManifest.xml';
  const at = zip.indexOf(name);
  return inflateRawSync(zip.subarray(at + name.length + zip.readUInt16LE(at - 2))).toString();
}

/** The manifests that Gradle merges into the app's, from the linked libraries' sources and archives. */
export function libraryManifests() {
  return linkedAndroidFolders()
    .flatMap((folder) => fs.readdirSync(folder, { recursive: true }).map((file) => path.join(folder, file)))
    .flatMap((file) => {
      if (file.endsWith('.aar')) return [manifestInArchive(file)];
      return file.endsWith(path.join('main', 'AndroidManifest.xml')) ? [fs.readFileSync(file, 'utf8')] : [];
    });
}
