// Splits each weight of the typeface by script, so that a browser fetches only the letters on the screen.
const { readFileSync } = require('node:fs');
const subsetFont = require('subset-font');
const { writeGenerated } = require('./generated');

const WEIGHTS = { regular: '400Regular', medium: '500Medium', bold: '600SemiBold' };
// Where ranges overlap, a browser takes the later one.
const SCRIPTS = {
  accented: { unicodeRange: 'U+A1-36F,U+1E00-22FF' },
  arabic: { unicodeRange: 'U+AB,U+BB,U+600-8FF,U+200C-200F,U+FB50-FEFC' },
  latin: {
    unicodeRange:
      'U+0-7E,U+A0,U+A3,U+A5,U+B0,U+B7,U+D7,U+200B-201D,U+2022,U+2026,U+2060-2069,U+2082,U+20AC,U+2212',
    keepFeatures: ['kern'],
  },
};

const charactersIn = (unicodeRange) =>
  unicodeRange
    .split(',')
    .map((range) => range.match(/[\dA-F]+/g).map((hex) => parseInt(hex, 16)))
    .flatMap(([first, last = first]) => Array.from({ length: last - first + 1 }, (_, step) => first + step))
    .map((point) => String.fromCodePoint(point))
    .join('');

// styles/loadFonts.web.js reads the list that this writes.
async function writeWebFonts() {
  const faces = [];
  for (const [weight, name] of Object.entries(WEIGHTS)) {
    const font = readFileSync(require.resolve(`@expo-google-fonts/readex-pro/${name}/ReadexPro_${name}.ttf`));
    for (const [script, { unicodeRange, keepFeatures }] of Object.entries(SCRIPTS)) {
      const file = `readex-${weight}-${script}.woff2`;
      const options = { targetFormat: 'woff2', noHinting: true, keepFeatures };
      writeGenerated(file, await subsetFont(font, charactersIn(unicodeRange), options));
      faces.push(`{ ...${JSON.stringify({ weight, unicodeRange })}, url: require('./${file}') }`);
    }
  }
  writeGenerated('webFonts.js', `module.exports = [${faces.join()}];`);
}

module.exports = { writeWebFonts };
