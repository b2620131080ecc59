import {useTranslation} from 'react-i18next';
import Button from './Button';

/** Selects every item of a `useSelection` result, or none when all are selected. */
export default function SelectAllButton({selection}) {
  const {t} = useTranslation();
  const {isAllSelected, selectAll, clearSelection} = selection;
  return (
    <Button
      variant="text"
      isCompact
      label={t(isAllSelected ? 'common.deselectAll' : 'common.selectAll')}
      onPress={isAllSelected ? clearSelection : selectAll}
    />
  );
}
