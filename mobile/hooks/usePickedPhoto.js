import { useRoute } from '@react-navigation/native';
import { useLocalSearchParams, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useUser } from '../context/AppContext';
import { pickedPhoto, pickPhoto } from '../services/photoPicking';
import { useStore } from '../utils/store';

// Gives `open(from)`, and calls `onAsset` with the photo, even if the app was restarted in between.
export function usePickedPhoto(name, onAsset) {
  const userId = useUser().id;
  const href = { pathname: usePathname(), params: useLocalSearchParams() };
  const field = [userId, useRoute().name, href.params.id, name].join();
  const picked = useStore(pickedPhoto);

  useEffect(() => {
    if (picked?.field !== field || pickedPhoto.get() !== picked) return;
    pickedPhoto.set(null);
    onAsset(picked.asset);
  });

  return (from) => pickPhoto(from, { userId, field, href });
}
