import {ErrorCode} from '../../../src/utils/errors';

export default {
  loading: {
    async run({capture, navigate, stubMethod}) {
      await stubMethod('cleanup.listCategoryEntries');
      await navigate('CategoryList', {category: 'blurry'});
      await capture('grid');
      await stubMethod('compression.isKindSupported');
      await navigate('Compress', {kind: 'video'});
      await capture('cards');
    },
  },
  error: {
    async run({app, t, capture, navigate, stubMethod}) {
      await stubMethod('cleanup.listCategoryEntries', {
        errorCode: ErrorCode.DISK_FULL,
      });
      await navigate('CategoryList', {category: 'blurry'});
      await app.getByText(t('errors.title')).waitFor();
      await capture();
    },
  },
  scanFailed: {
    async run({app, t, capture, callService, stubMethod}) {
      await stubMethod('platform.gallery.listAssets', {
        errorCode: ErrorCode.DISK_FULL,
      });
      await callService('scan.runScan');
      await app.getByText(t('errors.DISK_FULL')).waitFor();
      await capture();
    },
  },
};
