import { Image } from 'expo-image';

export const clearPhotoCache = () => Image.clearDiskCache();
