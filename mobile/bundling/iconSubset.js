const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const subsetFont = require('subset-font');
const { writeGenerated } = require('./generated');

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
// Resolves to the new files' paths by the names of those that they replace, for `phone` and for `web`.
async function writeIconSubset() {
  const words = quotedWords();
  const glyphs = Object.entries(require(`${VENDORED}/glyphmaps/MaterialCommunityIcons.json`)).filter(
    ([name]) => words.has(name),
  );
  const font = readFileSync(require.resolve(`${VENDORED}/Fonts/MaterialCommunityIcons.ttf`));
  const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));

  const table = writeGenerated('icons.json', JSON.stringify(Object.fromEntries(glyphs)));
  const filesWith = async (name, targetFormat) =>
    new Map([
      ['MaterialCommunityIcons.json', table],
      [
        'MaterialCommunityIcons.ttf',
        writeGenerated(name, await subsetFont(font, characters, { targetFormat })),
      ],
    ]);
  return {
    phone: await filesWith('MaterialCommunityIcons.ttf', 'sfnt'),
    web: await filesWith('icons.woff2', 'woff2'),
  };
}

module.exports = { writeIconSubset };
