import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName, serverUrl } from './app.json';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { createServices } from './src/services/createServices';

const platform = createNativePlatform(serverUrl);

function loadServices() {
  return createServices(platform);
}

function Root() {
  return <App platform={platform} loadServices={loadServices} />;
}

AppRegistry.registerComponent(appName, () => Root);
