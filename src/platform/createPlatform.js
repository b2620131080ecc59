import Clipboard from '@react-native-clipboard/clipboard';
import {Platform} from 'react-native';
import Config from 'react-native-config';
import {getVersion} from 'react-native-device-info';
import {background} from './background';
import {billing} from './billing';
import {captureProtection} from './captureProtection';
import {crypto} from './crypto';
import {database} from './database';
import {display} from './display';
import {createPrivateDirectory, files} from './files';
import {gallery} from './gallery';
import {haptics} from './haptics';
import {imageCompressor} from './imageCompressor';
import {inference} from './inference';
import {keychain} from './keychain';
import {keyValueStore} from './keyValueStore';
import {lifecycle} from './lifecycle';
import {links} from './links';
import {locale} from './locale';
import {notifications} from './notifications';
import {permissions} from './permissions';
import {power} from './power';
import {share} from './share';
import VideoPlayer from './VideoPlayer';
import {videoTranscoder} from './videoTranscoder';
import {createWidgets} from './widgets';

/** Builds the phone's platform object, which docs/platform.md specifies. */
export async function createPlatform() {
  await createPrivateDirectory(files.dataDirectory);

  return {
    os: Platform.OS,
    config: {
      packBaseUrl: Config.PACK_BASE_URL,
      privacyPolicyUrl: Config.PRIVACY_POLICY_URL,
      termsUrl: Config.TERMS_URL,
      appVersion: getVersion(),
      isRelease: !__DEV__,
    },
    clock: {now: () => Date.now()},
    clipboard: {setText: async text => Clipboard.setString(text)},
    views: {VideoPlayer},
    widgets: await createWidgets(),
    background,
    billing,
    captureProtection,
    crypto,
    database,
    display,
    files,
    gallery,
    haptics,
    imageCompressor,
    inference,
    keychain,
    keyValueStore,
    lifecycle,
    links,
    locale,
    notifications,
    permissions,
    power,
    share,
    videoTranscoder,
  };
}
