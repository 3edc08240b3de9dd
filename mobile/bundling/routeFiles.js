const { readdirSync } = require('node:fs');
const path = require('node:path');
const { writeGenerated } = require('./generated');

// The web build needs the routes' names before their code, and `require.context` gives only both together.
function writeRouteFiles() {
  const files = readdirSync(path.join(__dirname, '../app'), { recursive: true })
    .filter((file) => file.endsWith('.jsx'))
    .map((file) => `./${file.split(path.sep).join('/')}`);
  writeGenerated('routeFiles.json', JSON.stringify(files.sort()));
}

module.exports = { writeRouteFiles };
