// The two libraries load on first use, which keeps them out of the web's first load.
import { router } from 'expo-router';
import { atMost } from '../utils/atMost';
import { createStore } from '../utils/store';
import { definePermission, inTurn } from './permissions';
import { SAVE_OPTIONS, toUpload } from './photoFile';
import { readStored, removeStored, userKey, writeStored } from './storage';

const LONGEST_SIDE = 1600;
const IMAGES = { mediaTypes: 'images' };

const loadPicker = () => import('expo-image-picker');
const askerKey = (userId) => userKey(userId, 'photoAsker');

// A photo's `asset` with its asker, waiting for the field that asked. Android can end the activity, or the
// whole app, behind the camera, so the field that takes the photo may not be the one that was tapped.
export const pickedPhoto = createStore(null);

const mayUseCamera = definePermission({
  read: async () => (await loadPicker()).getCameraPermissionsAsync(),
  request: async () => (await loadPicker()).requestCameraPermissionsAsync(),
});

// JPEG, because the server cannot read HEIC; small, because doorsteps have poor signal.
export async function shrink({ uri, width, height }, longestSide, options) {
  const { ImageManipulator, SaveFormat } = await import('expo-image-manipulator');
  const image = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > longestSide)
    image.resize({ [width > height ? 'width' : 'height']: longestSide });
  return (await image.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: 0.8, ...options });
}

export const toPhotoFile = async (asset) => toUpload(await shrink(asset, LONGEST_SIDE, SAVE_OPTIONS));

// On Android the camera asks for its permission again, even when it is held, so it takes a turn. It gives the
// turn up early, since its answer never comes if the activity is ended behind it.
async function openCamera(picker) {
  let picking;
  await inTurn(() => atMost((picking = picker.launchCameraAsync(IMAGES))));
  return picking;
}

const deliver = (result, asker) => result?.assets && pickedPhoto.set({ ...asker, asset: result.assets[0] });

// Opens the `camera` or the `library` for `asker`, `{ userId, field, href }`. The photo goes to `pickedPhoto`.
// Resolves to the problem, if there was one.
export async function pickPhoto(from, asker) {
  try {
    const picker = await loadPicker();
    if (from === 'camera' && !(await mayUseCamera())) return 'cameraDenied';
    await writeStored(askerKey(asker.userId), asker);
    const picking = from === 'camera' ? openCamera(picker) : picker.launchImageLibraryAsync(IMAGES);
    deliver(await picking.finally(() => removeStored(askerKey(asker.userId))), asker);
  } catch {
    return 'unreadable';
  }
}

// If the app was ended behind the picker, goes back to the screen that asked and hands it the photo.
export async function recoverPhoto(userId) {
  const asker = await readStored(askerKey(userId));
  if (asker) {
    await removeStored(askerKey(userId));
    deliver(await (await loadPicker()).getPendingResultAsync(), asker);
  }
  if (pickedPhoto.get()?.userId === userId) router.navigate(pickedPhoto.get().href);
}
