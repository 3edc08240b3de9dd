const { cp } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const ICON = 'notice_icon.png';

async function copyIcon(config) {
  const { projectRoot, platformProjectRoot } = config.modRequest;
  const drawables = path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
  await cp(path.join(projectRoot, 'assets', ICON), path.join(drawables, ICON));
  return config;
}

// notifee finds a notice's small icon by name among Android's resources, and has no plugin to put it there.
module.exports = (config) => withDangerousMod(config, ['android', copyIcon]);
