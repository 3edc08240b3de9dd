const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const subsetFont = require('subset-font');

const VENDORED = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SOURCE_FOLDERS = ['app', 'components', 'hooks', 'services', 'utils'];
const root = path.join(__dirname, '..');

function quotedWords() {
  const files = SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(path.join(root, folder), { recursive: true }).map((file) => path.join(root, folder, file)),
  );
  const code = files.filter((file) => /\.jsx?$/.test(file)).map((file) => readFileSync(file, 'utf8'));
  return new Set(code.join('\n').match(/(?<=['"`])[a-z0-9-]+(?=['"`])/g));
}

// Cuts the icon font (1.3 MB) and its table of names (220 KB) down to the names that the code spells out.
// Resolves to the new files' paths by their base names.
async function writeIconSubset() {
  const words = quotedWords();
  const glyphs = Object.entries(require(`${VENDORED}/glyphmaps/MaterialCommunityIcons.json`)).filter(
    ([name]) => words.has(name),
  );
  const font = readFileSync(require.resolve(`${VENDORED}/Fonts/MaterialCommunityIcons.ttf`));
  const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));

  const folder = path.join(root, 'generated');
  const table = path.join(folder, 'MaterialCommunityIcons.json');
  const subset = path.join(folder, 'MaterialCommunityIcons.ttf');
  mkdirSync(folder, { recursive: true });
  writeFileSync(table, JSON.stringify(Object.fromEntries(glyphs)));
  writeFileSync(subset, await subsetFont(font, characters, { targetFormat: 'sfnt' }));
  return new Map([table, subset].map((file) => [path.basename(file), file]));
}

module.exports = { writeIconSubset };
