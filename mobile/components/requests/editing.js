import { router } from 'expo-router';

export const editRequest = (id) => router.push(`/edit-request/${id}`);

// Only when and where. For a closed request, saving posts it again.
export const editVisit = (id) => router.push(`/edit-request/${id}?part=visit`);
