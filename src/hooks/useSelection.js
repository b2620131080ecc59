import {useCallback, useMemo, useState} from 'react';

const getAssetId = item => item.assetId;

/** Multi-select state over `items`. An item that leaves the list leaves the selection. */
export function useSelection(items, getKey = getAssetId) {
  const [selectedKeys, setSelectedKeys] = useState(() => new Set());
  const selectedItems = useMemo(
    () => items.filter(item => selectedKeys.has(getKey(item))),
    [items, selectedKeys, getKey],
  );

  const toggleItem = useCallback(
    item =>
      setSelectedKeys(keys => {
        const nextKeys = new Set(keys);
        if (!nextKeys.delete(getKey(item))) {
          nextKeys.add(getKey(item));
        }
        return nextKeys;
      }),
    [getKey],
  );
  const selectItems = useCallback(
    nextItems => setSelectedKeys(new Set(nextItems.map(getKey))),
    [getKey],
  );
  const clearSelection = useCallback(() => setSelectedKeys(new Set()), []);

  return {
    selectedKeys,
    selectedItems,
    isAllSelected: items.length > 0 && selectedItems.length === items.length,
    toggleItem,
    selectItems,
    selectAll: () => selectItems(items),
    clearSelection,
  };
}
