import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../hooks/useFormat';
import Button from './Button';

/** Starts or retries a `usePackDownload` result, stating its size, or cancels it while it runs. */
export default function PackDownloadButton({download, ...props}) {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  if (download.isDownloading) {
    return (
      <Button
        {...props}
        variant="secondary"
        label={t('common.cancel')}
        onPress={download.cancel}
      />
    );
  }
  if (download.errorCode) {
    return (
      <Button
        {...props}
        label={t('common.tryAgain')}
        onPress={download.download}
      />
    );
  }
  const label = download.totalBytes
    ? t('packs.downloadSize', {
        size: formatBytes(download.totalBytes - download.receivedBytes),
      })
    : t('common.download');
  return (
    <Button
      {...props}
      icon={Download}
      label={label}
      onPress={download.download}
    />
  );
}
