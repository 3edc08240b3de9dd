// The two libraries load on first use, which keeps them out of the web's first load.
import { SAVE_OPTIONS, toUpload } from './photoFile';

const LONGEST_SIDE = 1600;

// JPEG, because the server cannot read HEIC; small, because doorsteps have poor signal.
async function shrink({ uri, width, height }) {
  const { ImageManipulator, SaveFormat } = await import('expo-image-manipulator');
  const image = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE)
    image.resize({ [width > height ? 'width' : 'height']: LONGEST_SIDE });
  const rendered = await image.renderAsync();
  return toUpload(await rendered.saveAsync({ ...SAVE_OPTIONS, format: SaveFormat.JPEG, compress: 0.8 }));
}

// Answers `{ file }`, `{ problem }`, or `{}` when the person changed their mind.
// `watch` is given the work of shrinking, and returns it.
export async function pickPhoto(from, watch) {
  try {
    const picker = await import('expo-image-picker');
    if (from === 'camera' && !(await picker.requestCameraPermissionsAsync()).granted)
      return { problem: 'cameraDenied' };
    const launch = from === 'camera' ? picker.launchCameraAsync : picker.launchImageLibraryAsync;
    const { canceled, assets } = await launch({ mediaTypes: 'images' });
    return canceled ? {} : { file: await watch(shrink(assets[0])) };
  } catch {
    return { problem: 'unreadable' };
  }
}
