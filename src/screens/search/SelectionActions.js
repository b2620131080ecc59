import {useNavigation} from '@react-navigation/native';
import {sumBy} from 'es-toolkit';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import BottomBar from '../../components/BottomBar';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import {useFormat} from '../../hooks/useFormat';

export default function SelectionActions({items, onTrash}) {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  const navigation = useNavigation();
  const isEmpty = items.length === 0;
  return (
    <BottomBar isRow>
      <IconButton
        icon={LockKeyhole}
        variant="filled"
        label={t('detail.moveToVault')}
        disabled={isEmpty}
        onPress={() =>
          navigation.navigate('VaultMove', {
            assetIds: items.map(item => item.assetId),
          })
        }
      />
      <Button
        variant="trash"
        label={t('search.trashSelected', {
          count: items.length,
          size: formatBytes(sumBy(items, item => item.bytes)),
        })}
        disabled={isEmpty}
        onPress={onTrash}
        style={styles.trash}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  trash: {flex: 1},
});
