import {sumBy} from 'es-toolkit';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import {useFormat} from '../../hooks/useFormat';

/** The primary action of a selection of gallery `items`; `onMove` receives their asset IDs. */
export default function MoveButton({items, onMove}) {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  const size = formatBytes(sumBy(items, item => item.bytes));
  return (
    <Button
      icon={LockKeyhole}
      label={
        items.length > 0
          ? t('vault.move.selection', {count: items.length, size})
          : t('vault.move.title')
      }
      disabled={items.length === 0}
      onPress={() => onMove(items.map(item => item.assetId))}
    />
  );
}
