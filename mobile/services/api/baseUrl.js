import Constants from 'expo-constants';

const DEMO_PORT = 4000;
// In development the demo runs on the computer that serves the bundle.
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:${DEMO_PORT}/api`;
