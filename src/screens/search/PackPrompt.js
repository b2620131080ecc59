import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import PackDownloadButton from '../../components/PackDownloadButton';
import PackDownloadStatus from '../../components/PackDownloadStatus';
import {usePackDownload} from '../../hooks/packs/usePackDownload';
import {spacing} from '../../styles/theme';

/** Offers one pack that would improve the current search. Other props go to its row. */
export default function PackPrompt({packId, ...rowProps}) {
  const download = usePackDownload([packId], {shouldFetchSize: true});
  return (
    !download.isReady && (
      <Card style={styles.card}>
        <ListRow {...rowProps} />
        <PackDownloadStatus download={download} />
        <PackDownloadButton download={download} isCompact />
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingTop: spacing.sm,
  },
});
