// Draws the phone app's icons and splash mark from the favicon, the one source of the logo.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { ROOT } from './run.js';

const EDGE = 1024;
const logo = readFileSync(join(ROOT, 'mobile/public/favicon.svg'), 'utf8');
const mark = logo.replace(/<rect[^>]*\/>/, '');

const draw = (svg, edge = EDGE) => sharp(Buffer.from(svg), { density: 72 * 24 }).resize(edge);
const save = (image, name) => image.png({ palette: true }).toFile(join(ROOT, 'mobile/assets', name));

// iOS rounds the corners itself and refuses transparency. Android shows only the middle two thirds.
await save(draw(logo.replace(/ rx="\d+"/, '')).removeAlpha(), 'icon.png');
await save(draw(mark.replace('0 0 48 48', '-16 -16 80 80')), 'mark.png');
// Android's status bar draws only an icon's silhouette.
await save(draw(mark.replace('0 0 48 48', '6 4 37 37').replace('#bef264', '#fff'), 96), 'notice_icon.png');
