const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/**
 * Adds the Android drawable `notification_icon`, as notifee has no config plugin to do it.
 * The image is 96 pixels wide, which is 24 dp at the highest density; Android scales it for the others.
 * @type {import('expo/config-plugins').ConfigPlugin<{ image: string }>}
 */
module.exports = (config, { image }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const drawable = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';
      await fs.cp(path.join(projectRoot, image), path.join(platformProjectRoot, drawable));
      return mod;
    },
  ]);
