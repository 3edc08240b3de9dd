export { randomUUID as newRequestKey } from 'expo-crypto';
