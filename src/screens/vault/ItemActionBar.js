import ImageUp from 'lucide-react-native/icons/image-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import BottomBar from '../../components/BottomBar';
import Button from '../../components/Button';
import {sizes} from '../../styles/theme';

/** Calls `onRequest({action, items})` with the props of an ItemActionSheet. */
export default function ItemActionBar({items, onRequest, style}) {
  const {t} = useTranslation();
  return (
    <BottomBar isRow style={style}>
      <Button
        variant="secondary"
        isCompact
        icon={Trash2}
        label={t('common.delete')}
        disabled={items.length === 0}
        onPress={() => onRequest({action: 'delete', items})}
        style={styles.button}
      />
      <Button
        isCompact
        icon={ImageUp}
        label={t('vault.restore.button')}
        disabled={items.length === 0}
        onPress={() => onRequest({action: 'restore', items})}
        style={styles.button}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, flexShrink: 1, minHeight: sizes.button},
});
