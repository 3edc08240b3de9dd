import 'expo-router/entry';
import { startApp } from './services/startup';

startApp();
