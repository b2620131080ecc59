import Images from 'lucide-react-native/icons/images';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AccessGate from '../../components/AccessGate';
import BottomBar from '../../components/BottomBar';
import MediaGrid from '../../components/MediaGrid';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StateView from '../../components/StateView';
import {useSelection} from '../../hooks/useSelection';
import {useGalleryItems} from '../../hooks/vault/useGalleryItems';
import {useVaultScreen} from '../../hooks/vault/useVaultScreen';
import MoveButton from './MoveButton';

function Picker({items, onEndReached, onMove}) {
  const {t} = useTranslation();
  const {selectedKeys, selectedItems, toggleItem} = useSelection(items);
  if (items.length === 0) {
    return <StateView icon={Images} title={t('vault.emptyGallery')} />;
  }
  return (
    <>
      <View style={styles.grid}>
        <MediaGrid
          items={items}
          selectedKeys={selectedKeys}
          onPressItem={toggleItem}
          onEndReached={onEndReached}
        />
      </View>
      <BottomBar>
        <MoveButton items={selectedItems} onMove={onMove} />
      </BottomBar>
    </>
  );
}

export default function PickerScreen({navigation}) {
  const {t} = useTranslation();
  const {query, loadMore} = useGalleryItems();
  useVaultScreen();
  return (
    <Screen>
      <ScreenHeader
        title={t('vault.add')}
        onClose={() => navigation.goBack()}
      />
      <AccessGate>
        <QueryView query={query}>
          {items => (
            <Picker
              items={items}
              onEndReached={loadMore}
              onMove={assetIds => navigation.replace('VaultMove', {assetIds})}
            />
          )}
        </QueryView>
      </AccessGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {flex: 1},
});
