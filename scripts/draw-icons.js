// Draws the phone app's icon and splash mark from the favicon, the one source of the logo.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { ROOT } from './run.js';

const EDGE = 1024;
const logo = readFileSync(join(ROOT, 'mobile/public/favicon.svg'), 'utf8');
const mark = logo.replace(/<rect[^>]*\/>/, '');

const draw = (svg) => sharp(Buffer.from(svg), { density: 72 * 24 }).resize(EDGE);
const save = (image, name) => image.png({ palette: true }).toFile(join(ROOT, 'mobile/assets', name));

// iOS rounds the corners itself and refuses transparency. Android shows only the middle two thirds.
await save(draw(logo.replace(/ rx="\d+"/, '')).removeAlpha(), 'icon.png');
await save(draw(mark.replace('0 0 48 48', '-16 -16 80 80')), 'mark.png');
