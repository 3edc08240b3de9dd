// Phones decode QR codes natively.
export async function prepareQrDecoder() {}
