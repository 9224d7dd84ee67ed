import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

import { loadCanvasKit } from './browser/load-canvaskit';
import { enableGrowingInputs, enableModalLabels } from './browser/page-setup';

async function loadApp() {
  if (Platform.OS !== 'web') return (await import('./PhoneApp')).PhoneApp;
  enableGrowingInputs();
  enableModalLabels();
  // Skia reads the CanvasKit global when it is first imported.
  await loadCanvasKit();
  return (await import('./BrowserApp')).BrowserApp;
}

registerRootComponent(lazy(async () => ({ default: await loadApp() })));
