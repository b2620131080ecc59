import {useCallback} from 'react';
import Grid from './Grid';
import MediaTile from './MediaTile';

const getAssetId = item => item.assetId;

/** A three-column grid of MediaTiles, selectable when `selectedKeys` is given. Other props go to FlashList. */
export default function MediaGrid({
  items,
  selectedKeys,
  hasSizeBadge,
  resizeMode,
  onPressItem,
  onLongPressItem,
  ...listProps
}) {
  const renderItem = useCallback(
    ({item}) => (
      <MediaTile
        item={item}
        caption={item.caption}
        isSelected={selectedKeys?.has(item.assetId)}
        hasSizeBadge={hasSizeBadge}
        resizeMode={resizeMode}
        onPress={onPressItem}
        onLongPress={onLongPressItem}
      />
    ),
    [selectedKeys, hasSizeBadge, resizeMode, onPressItem, onLongPressItem],
  );
  return (
    <Grid
      data={items}
      keyExtractor={getAssetId}
      renderItem={renderItem}
      {...listProps}
    />
  );
}
