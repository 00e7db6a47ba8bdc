const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/**
 * Adds the Android drawable `ic_notification`, which notifee shows in the status bar.
 * `icon` is the path of a white-on-transparent PNG of 96 × 96 pixels (24 dp at xxxhdpi).
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ icon: string }>}
 */
module.exports = function withNotificationIcon(config, { icon }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
      await fs.mkdir(outputDirectory, { recursive: true });
      await fs.copyFile(
        path.resolve(projectRoot, icon),
        path.join(outputDirectory, 'ic_notification.png'),
      );
      return modConfig;
    },
  ]);
};
