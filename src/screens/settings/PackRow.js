import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import PackDownloadStatus from '../../components/PackDownloadStatus';
import {usePackDownload} from '../../hooks/packs/usePackDownload';
import {useFormat} from '../../hooks/useFormat';
import {useToast} from '../../hooks/useToast';
import {colors, spacing} from '../../styles/theme';

/** One pack with its state and its download, cancel, re-download and delete buttons. */
export default function PackRow({packId, title, ...rowProps}) {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  const {showError} = useToast();
  const download = usePackDownload([packId]);
  const {isReady, isDownloading, isCorrupt, totalBytes} = download;
  const size = totalBytes === null ? null : formatBytes(totalBytes);

  function describeState() {
    if (isCorrupt) {
      return {description: t('packs.corrupt'), descriptionColor: 'trash'};
    }
    if (isReady) {
      return {
        description: t('packs.installed', {size}),
        descriptionColor: 'accent',
      };
    }
    return {
      description: isDownloading
        ? null
        : [t('packs.missing'), size].filter(Boolean).join(' · '),
    };
  }

  return (
    <>
      <ListRow title={title} {...describeState()} {...rowProps}>
        <View style={styles.actions}>
          {isDownloading && (
            <IconButton
              icon={X}
              label={`${t('common.cancel')}: ${title}`}
              onPress={download.cancel}
            />
          )}
          {!isDownloading && (
            <IconButton
              icon={isReady ? RefreshCw : Download}
              color={isReady ? colors.text : colors.accent}
              label={`${t(isReady ? 'packs.downloadAgain' : 'common.download')}: ${title}`}
              onPress={download.download}
            />
          )}
          {isReady && (
            <IconButton
              icon={Trash2}
              label={`${t('common.delete')}: ${title}`}
              onPress={() => download.remove().catch(showError)}
            />
          )}
        </View>
      </ListRow>
      <PackDownloadStatus download={download} style={styles.status} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', marginEnd: -spacing.md},
  status: {marginBottom: spacing.sm},
});
