import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import MediaGrid from '../../components/MediaGrid';
import QueryView from '../../components/QueryView';
import {usePagedItems} from '../../hooks/clean/useEntryItems';

/** A grid of uncropped tiles for `{assetId}` entries; a long press opens one. Other props go to MediaGrid. */
export default function EntryGrid({entries, ...gridProps}) {
  const navigation = useNavigation();
  const {itemsQuery, loadMore} = usePagedItems(entries);
  const openItem = useCallback(
    ({assetId}) => navigation.push('PhotoDetail', {assetId}),
    [navigation],
  );
  return (
    <QueryView query={itemsQuery}>
      {items => (
        <MediaGrid
          items={items}
          hasSizeBadge
          resizeMode="contain"
          onLongPressItem={openItem}
          onEndReached={loadMore}
          onEndReachedThreshold={2}
          {...gridProps}
        />
      )}
    </QueryView>
  );
}
