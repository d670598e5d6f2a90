// uuid needs crypto.getRandomValues, so this polyfill loads first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { nativeAdapters } from './src/platform/native/nativeAdapters';
import { registerBackgroundEventHandler } from './src/platform/native/notifier';

function NativeApp() {
  return <App adapters={nativeAdapters} />;
}

registerBackgroundEventHandler();
AppRegistry.registerComponent(appName, () => NativeApp);
