import { router } from 'expo-router';
import { pickupRecord, storePickup } from '../../services/api/pickups';
import { recordQuery } from '../../services/api/queries';
import { queryClient } from '../../services/cache';

// A list already holds the whole pickup, so the next screen draws at once, and offline.
function openWith(pickup, path) {
  if (!queryClient.getQueryData(recordQuery(pickupRecord(pickup.id)).queryKey)) storePickup(pickup);
  router.push(path);
}

export const openPickup = (pickup) => openWith(pickup, `/pickups/${pickup.id}`);
export const openEditor = (pickup) => openWith(pickup, `/book-pickup?edit=${pickup.id}`);
export const repeatPickup = (pickup) => openWith(pickup, `/book-pickup?repeat=${pickup.id}`);
