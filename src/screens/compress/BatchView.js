import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import BottomBar from '../../components/BottomBar';
import Button from '../../components/Button';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../styles/theme';
import BatchSummary from './BatchSummary';
import JobRow from './JobRow';

function BatchButtons({batch, actions}) {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  switch (batch.phase) {
    case 'running':
      return (
        <Button
          variant="secondary"
          label={t('compress.stop')}
          onPress={actions.stopBatch}
        />
      );
    case 'paused':
      return (
        <>
          <Button label={t('compress.resume')} onPress={actions.resumeBatch} />
          <Button
            variant="text"
            isCompact
            label={t('compress.stop')}
            onPress={actions.stopBatch}
          />
        </>
      );
    case 'awaitingTrash':
      return (
        <>
          <Button
            variant="trash"
            label={t('compress.trashOriginals', {
              count: batch.awaitingTrashCount,
              size: formatBytes(batch.awaitingTrashBytes),
            })}
            isLoading={actions.isTrashing}
            onPress={actions.trashOriginals}
          />
          <Button
            variant="text"
            isCompact
            label={t('compress.keepBoth')}
            disabled={actions.isTrashing}
            onPress={actions.keepOriginals}
          />
        </>
      );
    default:
      return <Button label={t('common.done')} onPress={actions.closeBatch} />;
  }
}

export default function BatchView({kind, batch, actions}) {
  const isRunning = batch.phase === 'running';
  return (
    <>
      <FlashList
        data={batch.jobs}
        extraData={isRunning}
        keyExtractor={job => job.assetId}
        renderItem={({item: job}) => (
          <JobRow job={job} isActive={isRunning && job.status === 'running'} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <BatchSummary kind={kind} batch={batch} />
          </View>
        }
        contentContainerStyle={styles.content}
      />
      <BottomBar>
        <BatchButtons batch={batch} actions={actions} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  content: {paddingBottom: spacing.md},
});
