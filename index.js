import {once} from 'es-toolkit';
import {AppRegistry} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import App from './App';
import {name as appName} from './app.json';
import {createPlatform} from './src/platform/createPlatform';
import {registerNotificationHandlers} from './src/platform/notifications';
import {registerBackgroundTask} from './src/platform/registerBackgroundTask';
import {registerWidgetHandler} from './src/platform/widgets';
import {createServices} from './src/services/createServices';

// One instance per process, shared by the screens and the background task.
// It is created on first use, so a widget refresh opens no database.
const getServices = once(() => createPlatform().then(createServices));

const hideSplash = () => BootSplash.hide({fade: true});

function Root() {
  return <App services={getServices()} onReady={hideSplash} />;
}

registerNotificationHandlers();
registerWidgetHandler();
registerBackgroundTask(async options => {
  const services = await getServices();
  await services.runBackgroundTask(options);
});
AppRegistry.registerComponent(appName, () => Root);
