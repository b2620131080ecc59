import './applyDisplaySettings';
import {createRoot} from 'react-dom/client';
import {StyleSheet, View} from 'react-native';
import App from '../../../App';
import {createServices} from '../../../src/services/createServices';
import {connectPlatform} from './connectPlatform';

const styles = StyleSheet.create({root: {flex: 1}});
const root = createRoot(document.getElementById('root'));
const services = connectPlatform({onLayoutDirection: renderApp}).then(
  createServices,
);

// For the browser console and for scripted runs.
window.preview = {services};
services.catch(reportError);

const navigatorOptions = {
  // In a browser, a detached FlashList has no height and mounts every item.
  detachInactiveScreens: false,
  screenListeners({route, navigation}) {
    if (route.name === 'Tabs') {
      window.preview.navigation = navigation;
    }
    return {};
  },
};

function renderApp(direction) {
  document.dir = direction;
  root.render(
    <View dir={direction} style={styles.root}>
      <App services={services} navigatorOptions={navigatorOptions} />
    </View>,
  );
}

renderApp('ltr');
