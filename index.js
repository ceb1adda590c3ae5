import 'react-native-get-random-values';
import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { registerNotificationHandlers } from './src/platform/native/notificationPresses';

/** MainActivity.kt and SceneDelegate.swift pass the build settings as initial props. */
function Root({ backendUrl, appVersion }) {
  const [platform] = useState(() => createNativePlatform({ backendUrl, appVersion }));
  return <App platform={platform} />;
}

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => Root);
