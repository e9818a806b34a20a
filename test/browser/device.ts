import { readFile } from 'node:fs/promises';

/** Taps Export and gives the file that it offers. */
export async function exportFile(page, app) {
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('export')]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

/** Taps Import and chooses a file that has lost its name and type on the way. */
export async function chooseFile(page, app, text, button = 'import') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap(button)]);
  await chooser.setFiles({
    name: 'attachment',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(text),
  });
}

/** Runs in the page: makes a method of its storage throw for Florin's keys, until `mendStorage`. */
export function breakStorage(method) {
  const working = Storage.prototype[method];
  window.isStorageBroken = true;
  Storage.prototype[method] = function (key, ...rest) {
    if (window.isStorageBroken && key.startsWith('florin.')) throw new Error('The storage has failed');
    return working.call(this, key, ...rest);
  };
}

export function mendStorage() {
  window.isStorageBroken = false;
}
