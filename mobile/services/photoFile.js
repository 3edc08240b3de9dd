export const SAVE_OPTIONS = {};

export const toUpload = ({ uri }) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' });
