import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import MediaGrid from '../../components/MediaGrid';
import SelectionHeader from '../../components/SelectionHeader';
import {useHitItems} from '../../hooks/search/useHitItems';
import {useBackAction} from '../../hooks/useBackAction';
import {useSelection} from '../../hooks/useSelection';
import {useTrashFlow} from '../../hooks/useTrashFlow';
import LockedResultsRow from './LockedResultsRow';
import SelectionActions from './SelectionActions';

/** Ranked hits as a grid with multi-select. `notices` scroll above it and `children` join its toolbar. */
export default function HitGrid({hits, totalCount, notices, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {items, loadMore} = useHitItems(hits);
  const {selectedKeys, selectedItems, toggleItem, clearSelection} =
    useSelection(items);
  const {requestTrash, confirmationSheet} = useTrashFlow();
  const [isSelecting, setIsSelecting] = useState(false);

  const openItem = useCallback(
    ({assetId}) => navigation.push('PhotoDetail', {assetId}),
    [navigation],
  );
  const selectItem = useCallback(
    item => {
      setIsSelecting(true);
      toggleItem(item);
    },
    [toggleItem],
  );

  function setSelectionMode(isEnabled) {
    setIsSelecting(isEnabled);
    clearSelection();
  }

  async function trashSelection() {
    if ((await requestTrash(selectedItems))?.status === 'done') {
      setSelectionMode(false);
    }
  }

  useBackAction(isSelecting, () => setSelectionMode(false));

  const header = (
    <>
      {notices}
      <SelectionHeader
        label={
          isSelecting
            ? t('common.selected', {count: selectedItems.length})
            : t('search.results', {count: totalCount})
        }>
        {!isSelecting && children}
        <Button
          variant="text"
          isCompact
          label={t(isSelecting ? 'common.cancel' : 'common.select')}
          onPress={() => setSelectionMode(!isSelecting)}
        />
      </SelectionHeader>
    </>
  );

  return (
    <>
      <MediaGrid
        items={items}
        selectedKeys={isSelecting ? selectedKeys : undefined}
        onPressItem={isSelecting ? toggleItem : openItem}
        onLongPressItem={selectItem}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListFooterComponent={
          totalCount > hits.length ? (
            <LockedResultsRow totalCount={totalCount} />
          ) : null
        }
      />
      {isSelecting && (
        <SelectionActions items={selectedItems} onTrash={trashSelection} />
      )}
      {confirmationSheet}
    </>
  );
}
