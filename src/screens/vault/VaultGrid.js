import {FlashList} from '@shopify/flash-list';
import {sumBy} from 'es-toolkit';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../styles/theme';
import SweepCard from './SweepCard';
import VaultTile from './VaultTile';

const NO_POSITION_ANCHOR = {disabled: true};

/** The items under the sweep card. They are selectable when `selectedKeys` is given. */
export default function VaultGrid({
  items,
  selectedKeys,
  actionLabel,
  onAction,
  onPressItem,
  onLongPressItem,
}) {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  const renderItem = useCallback(
    ({item}) => (
      <VaultTile
        item={item}
        isSelected={selectedKeys?.has(item.id)}
        onPress={onPressItem}
        onLongPress={onLongPressItem}
      />
    ),
    [selectedKeys, onPressItem, onLongPressItem],
  );
  const header = (
    <>
      <SweepCard />
      <View style={styles.summary}>
        <AppText variant="footnote" color="textSecondary" style={styles.totals}>
          {`${t('common.items', {count: items.length})} · ${formatBytes(sumBy(items, item => item.bytes))}`}
        </AppText>
        <Button
          variant="text"
          isCompact
          label={actionLabel}
          onPress={onAction}
        />
      </View>
    </>
  );
  return (
    <FlashList
      data={items}
      numColumns={3}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xs,
    paddingStart: spacing.lg,
  },
  totals: {flex: 1},
});
