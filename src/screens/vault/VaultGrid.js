import {sumBy} from 'es-toolkit';
import {useCallback} from 'react';
import Grid from '../../components/Grid';
import SelectionHeader from '../../components/SelectionHeader';
import {useCountAndSize} from '../../hooks/clean/useCountAndSize';
import SweepCard from './SweepCard';
import VaultTile from './VaultTile';

/** The items under the sweep card. They are selectable when `selectedKeys` is given; `action` goes beside their count. */
export default function VaultGrid({
  items,
  selectedKeys,
  action,
  onPressItem,
  onLongPressItem,
}) {
  const formatCountAndSize = useCountAndSize();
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
      <SelectionHeader
        label={formatCountAndSize(
          items.length,
          sumBy(items, item => item.bytes),
        )}>
        {action}
      </SelectionHeader>
    </>
  );
  return (
    <Grid
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      ListHeaderComponent={header}
    />
  );
}
