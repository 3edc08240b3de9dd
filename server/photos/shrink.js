import sharp from 'sharp';

// No other decoder ever sees an upload: sharp would also parse SVG, TIFF and more.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// Each upload is decoded once, so a cache would only hold memory. Each thread would hold rows of its own.
sharp.cache(false);
sharp.concurrency(1);

// encode.js sets the limit on pixels, from the header.
const open = (file) => sharp(file, { limitInputPixels: false, autoOrient: true, failOn: 'error' });

export const readHeader = (file) => open(file).metadata();

// An upright JPEG. sharp writes no metadata unless asked, so the GPS position is gone.
// Optimised coding holds the whole picture, and malloc would keep that much for each thread: 65 MB in all.
export const shrink = (file, edge) =>
  open(file)
    .flatten({ background: 'white' })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 80, optimiseCoding: false })
    .toBuffer();
