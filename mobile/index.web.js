// First, or Fast Refresh does not work.
import '@expo/metro-runtime';
import './bundling/sharedChunk';
import { renderRootComponent } from 'expo-router/build/renderRootComponent';
import { WebApp } from './components/shell/WebApp';
import { startApp } from './services/startup';

startApp();
renderRootComponent(WebApp);
