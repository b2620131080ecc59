import {Platform} from 'react-native';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import RNFS from 'react-native-fs';
import {renderWidget, WIDGET_NAMES} from '../widgets/renderWidget';
import {keyValueStore} from './keyValueStore';
import {WidgetBridge} from './nativeModules';

const ANDROID_IMAGE_DIRECTORY = `${RNFS.DocumentDirectoryPath}/widgets`;
const SNAPSHOT_KEY = 'widgets.snapshot';

const renderSnapshot = (snapshot, widgetInfo) =>
  renderWidget({snapshot, widgetInfo, imageDirectory: ANDROID_IMAGE_DIRECTORY});

async function publishAndroidSnapshot(snapshot) {
  await keyValueStore.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
  for (const widgetName of WIDGET_NAMES) {
    await requestWidgetUpdate({
      widgetName,
      renderWidget: widgetInfo => renderSnapshot(snapshot, widgetInfo),
    });
  }
}

/** Android calls the handler when a widget is added, resized or due. It needs no services. */
export function registerWidgetHandler() {
  if (Platform.OS !== 'android') {
    return;
  }
  registerWidgetTaskHandler(async ({widgetInfo, renderWidget: drawWidget}) => {
    const json = await keyValueStore.getItem(SNAPSHOT_KEY);
    // Until the first snapshot, the widget keeps its native initial layout.
    if (json !== null) {
      drawWidget(await renderSnapshot(JSON.parse(json), widgetInfo));
    }
  });
}

export async function createWidgets() {
  if (Platform.OS === 'ios') {
    return {
      directory: await WidgetBridge.prepareImageDirectory(),
      publishSnapshot: snapshot =>
        WidgetBridge.publishSnapshot(JSON.stringify(snapshot)),
    };
  }
  await RNFS.mkdir(ANDROID_IMAGE_DIRECTORY);
  return {
    directory: ANDROID_IMAGE_DIRECTORY,
    publishSnapshot: publishAndroidSnapshot,
  };
}
