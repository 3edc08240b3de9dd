// Left alone, expo-camera would fetch its decoder from a CDN. The web build carries a copy.
// The library keeps the loaded decoder for as long as it is given these same overrides.
const overrides = { locateFile: (name) => `/${name}` };

export async function prepareQrDecoder() {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // It would otherwise keep the failure too.
    purgeZXingModule();
    throw error;
  }
}
