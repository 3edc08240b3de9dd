// Left alone, expo-camera would fetch its decoder from a CDN. The web build carries a copy.
export async function prepareQrDecoder() {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: (name) => `/${name}` } });
}
