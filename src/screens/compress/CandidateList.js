import {FlashList} from '@shopify/flash-list';
import {sumBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import BottomBar from '../../components/BottomBar';
import Button from '../../components/Button';
import SelectAllButton from '../../components/SelectAllButton';
import SelectionHeader from '../../components/SelectionHeader';
import {useFormat} from '../../hooks/useFormat';
import {useSelection} from '../../hooks/useSelection';
import {MAX_BATCH_SIZE} from '../../services/compression/compressionPolicy';
import {spacing} from '../../styles/theme';
import CandidateRow from './CandidateRow';
import {ICON_BY_KIND} from './kindIcons';
import OriginalsSheet from './OriginalsSheet';
import SavingCard from './SavingCard';

function sumSizes(candidates) {
  return {
    beforeBytes: sumBy(candidates, candidate => candidate.bytes),
    afterBytes: sumBy(candidates, candidate => candidate.estimatedBytes),
  };
}

export default function CandidateList({kind, candidates, onStart}) {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  const selection = useSelection(candidates);
  const {selectedKeys, selectedItems, toggleItem} = selection;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const count = selectedItems.length;
  const selectedSizes = sumSizes(selectedItems);

  function startBatch(keepOriginal) {
    setIsSheetVisible(false);
    onStart(selectedItems, keepOriginal);
  }

  const header = (
    <>
      <View style={styles.summary}>
        <SavingCard
          icon={ICON_BY_KIND[kind]}
          label={t('compress.savingLabel')}
          message={t(`compress.${kind}.promise`)}
          {...sumSizes(candidates)}
        />
        {candidates.length === MAX_BATCH_SIZE && (
          <AppText
            variant="footnote"
            color="textSecondary"
            style={styles.limit}>
            {t('compress.listLimit')}
          </AppText>
        )}
      </View>
      <SelectionHeader
        label={
          count > 0
            ? t('common.selected', {count})
            : t('common.items', {count: candidates.length})
        }>
        <SelectAllButton selection={selection} />
      </SelectionHeader>
    </>
  );

  return (
    <>
      <FlashList
        data={candidates}
        extraData={selectedKeys}
        keyExtractor={candidate => candidate.assetId}
        renderItem={({item}) => (
          <CandidateRow
            candidate={item}
            isSelected={selectedKeys.has(item.assetId)}
            onToggle={toggleItem}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          <AppText
            variant="footnote"
            color="textSecondary"
            isCentered
            style={styles.footer}>
            {t(`compress.${kind}.exclusions`)}
          </AppText>
        }
      />
      <BottomBar>
        <Button
          label={
            count > 0
              ? t(`compress.${kind}.action`, {
                  count,
                  size: formatBytes(selectedSizes.beforeBytes),
                })
              : t('compress.selectPrompt')
          }
          disabled={count === 0}
          onPress={() => setIsSheetVisible(true)}
        />
      </BottomBar>
      <OriginalsSheet
        isVisible={isSheetVisible}
        estimatedBytes={selectedSizes.afterBytes}
        onConfirm={startBatch}
        onCancel={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {paddingHorizontal: spacing.lg, paddingBottom: spacing.xs},
  limit: {marginTop: spacing.md},
  footer: {padding: spacing.lg},
});
