import { randomUUID } from 'node:crypto';
import { samplePhoto } from '../../server/testing/people.js';
import { openDialog } from './dialogs.js';

export async function takePhoto(state) {
  const uri = `file:///cache/${randomUUID()}.jpg`;
  state.files.set(uri, await samplePhoto());
  return { canceled: false, assets: [{ uri, width: 4000, height: 3000 }] };
}

export function photoModules({ platform, state, permissions, presenter }) {
  async function pick(name) {
    presenter.expectNoSheet(`The ${name}`);
    return (await openDialog(state, name)) ? takePhoto(state) : { canceled: true, assets: null };
  }

  const cameraPermission = {
    getCameraPermissionsAsync: () => permissions.read('camera'),
    requestCameraPermissionsAsync: () => permissions.request('camera'),
  };

  return {
    expo: {
      ExponentImagePicker: {
        ...cameraPermission,
        launchImageLibraryAsync: () => pick('photo library'),
        async launchCameraAsync() {
          // ImagePickerModule.kt asks every time.
          if (platform === 'android') await permissions.request('camera');
          return pick('camera');
        },
        ...(platform === 'android' && { getPendingResultAsync: () => state.pendingPhotos.pop() ?? null }),
      },
      ExpoImageManipulator: {
        saveAsync: (uri, size, { base64 }) => ({
          uri,
          ...size,
          base64: base64 && state.files.get(uri).toString('base64'),
        }),
      },
      ExpoCamera: {
        ...cameraPermission,
        constants: { Type: {}, FlashMode: {} },
        view: { props: ['enableTorch', 'barcodeScannerEnabled'], events: ['BarcodeScanned', 'MountError'] },
      },
      ExpoImage: { view: { props: ['source'] }, clearDiskCache: () => true },
    },
  };
}
