import {FlashList} from '@shopify/flash-list';
import {useCallback} from 'react';
import MediaTile from './MediaTile';

const getAssetId = item => item.assetId;
const NO_POSITION_ANCHOR = {disabled: true};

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
    <FlashList
      data={items}
      numColumns={3}
      keyExtractor={getAssetId}
      renderItem={renderItem}
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      {...listProps}
    />
  );
}
