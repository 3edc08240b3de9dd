const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const FOLDER = path.join(__dirname, '../generated');

// Gives the new file's path.
function writeGenerated(name, content) {
  const file = path.join(FOLDER, name);
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(file, content);
  return file;
}

module.exports = { writeGenerated };
