import { writeFile } from 'node:fs/promises';
import QRCode from 'qrcode';
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [640, 480];

// Chromium reads the file each time a page opens the camera.
export const fakeCameraArgs = (file) => [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  `--use-file-for-fake-video-capture=${file}`,
];

// Writes a picture as a one-frame Y4M video: its brightness, then two colour planes of neutral grey.
export async function holdBeforeCamera(file, picture) {
  const brightness = await sharp(picture)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer();
  const head = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F15:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(
    file,
    Buffer.concat([Buffer.from(head), brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]),
  );
}

export const qrPicture = (payload) => QRCode.toBuffer(payload, { scale: 12 });
