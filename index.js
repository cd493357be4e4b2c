// First, because uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { nativeServices } from './src/services/native/nativeServices';
import { registerBackgroundHandler } from './src/services/native/reminderService';

function NativeApp() {
  return <App services={nativeServices} />;
}

registerBackgroundHandler();
AppRegistry.registerComponent(appName, () => NativeApp);
