export const SAVE_OPTIONS = { base64: true };

export const toUpload = ({ base64 }) =>
  new File([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))], 'photo.jpg', {
    type: 'image/jpeg',
  });
