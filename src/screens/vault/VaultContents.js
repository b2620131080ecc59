import {useNavigation} from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import Plus from 'lucide-react-native/icons/plus';
import Settings2 from 'lucide-react-native/icons/settings-2';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import BottomBar from '../../components/BottomBar';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import ScreenHeader from '../../components/ScreenHeader';
import SelectAllButton from '../../components/SelectAllButton';
import StateView from '../../components/StateView';
import TabHeader from '../../components/TabHeader';
import {useBackAction} from '../../hooks/useBackAction';
import {useIsPro, useProAction} from '../../hooks/useEntitlement';
import {useSelection} from '../../hooks/useSelection';
import {useServices} from '../../hooks/useServices';
import {useVaultStatus} from '../../hooks/vault/useVaultStatus';
import ItemActionBar from './ItemActionBar';
import ItemActionSheet from './ItemActionSheet';
import SweepCard from './SweepCard';
import VaultGrid from './VaultGrid';
import VaultIllustration from './VaultIllustration';

const getItemId = item => item.id;

function AddBar() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const runProAction = useProAction();
  return (
    <BottomBar>
      <Button
        icon={Plus}
        variant={isPro ? 'primary' : 'pro'}
        label={t(isPro ? 'vault.add' : 'vault.addWithPro')}
        onPress={() => runProAction(() => navigation.navigate('VaultPicker'))}
      />
    </BottomBar>
  );
}

/** The unlocked Vault tab. */
export default function VaultContents() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {vault} = useServices();
  const {items} = useVaultStatus();
  const selection = useSelection(items, getItemId);
  const {selectedKeys, selectedItems, toggleItem, clearSelection} = selection;
  const [isSelecting, setIsSelecting] = useState(false);
  const [request, setRequest] = useState(null);

  const openItem = useCallback(
    item => navigation.navigate('VaultViewer', {itemId: item.id}),
    [navigation],
  );
  const selectItem = useCallback(
    item => {
      setIsSelecting(true);
      toggleItem(item);
    },
    [toggleItem],
  );
  function stopSelecting() {
    setIsSelecting(false);
    clearSelection();
  }
  useBackAction(isSelecting, stopSelecting);

  const gridProps = isSelecting
    ? {
        selectedKeys,
        onPressItem: toggleItem,
        action: <SelectAllButton selection={selection} />,
      }
    : {
        onPressItem: openItem,
        action: (
          <Button
            variant="text"
            isCompact
            label={t('common.select')}
            onPress={() => setIsSelecting(true)}
          />
        ),
      };

  return (
    <>
      {isSelecting ? (
        <ScreenHeader
          title={t('common.selected', {count: selectedItems.length})}
          onClose={stopSelecting}
        />
      ) : (
        <TabHeader title={t('tabs.Vault')}>
          <IconButton
            icon={LockKeyhole}
            variant="filled"
            label={t('vault.lock')}
            onPress={vault.lock}
          />
          <IconButton
            icon={Settings2}
            variant="filled"
            label={t('vault.options')}
            onPress={() => navigation.navigate('VaultOptions')}
          />
        </TabHeader>
      )}
      <View style={styles.content}>
        {items.length > 0 ? (
          <VaultGrid
            items={items}
            onLongPressItem={selectItem}
            {...gridProps}
          />
        ) : (
          <>
            <SweepCard />
            <StateView
              illustration={
                <VaultIllustration icon={LockKeyholeOpen} isSmall />
              }
              title={t('vault.empty.title')}
              message={t('vault.empty.message')}
            />
          </>
        )}
      </View>
      {isSelecting ? (
        <ItemActionBar items={selectedItems} onRequest={setRequest} />
      ) : (
        <AddBar />
      )}
      {request && (
        <ItemActionSheet
          {...request}
          onFinish={stopSelecting}
          onClose={() => setRequest(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
