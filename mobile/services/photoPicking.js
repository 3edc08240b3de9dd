import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { SAVE_OPTIONS, toUpload } from './photoFile';

const LONGEST_SIDE = 1600;

// JPEG, because the server cannot read HEIC; small, because doorsteps have poor signal.
async function shrink({ uri, width, height }) {
  const image = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE)
    image.resize({ [width > height ? 'width' : 'height']: LONGEST_SIDE });
  const rendered = await image.renderAsync();
  return toUpload(await rendered.saveAsync({ ...SAVE_OPTIONS, format: SaveFormat.JPEG, compress: 0.8 }));
}

// Answers `{ file }`, `{ problem }`, or `{}` when the person changed their mind.
export async function pickPhoto(from) {
  if (from === 'camera' && !(await requestCameraPermissionsAsync()).granted)
    return { problem: 'cameraDenied' };
  try {
    const launch = from === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { canceled, assets } = await launch({ mediaTypes: 'images' });
    return canceled ? {} : { file: await shrink(assets[0]) };
  } catch {
    return { problem: 'unreadable' };
  }
}
