import Share from 'react-native-share';
import {files} from './files';

export const share = {
  /** On Android, `path` must be under `files.cacheDirectory`, which the library's provider serves. */
  async shareFile({path, mimeType}) {
    await Share.open({
      url: files.getUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
