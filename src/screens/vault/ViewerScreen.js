import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileX from 'lucide-react-native/icons/file-x';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StateView from '../../components/StateView';
import {useFormat} from '../../hooks/useFormat';
import {useIsRtl} from '../../hooks/useLayoutDirection';
import {useVaultStatus} from '../../hooks/vault/useVaultStatus';
import {colors, spacing} from '../../styles/theme';
import DecryptedMedia from './DecryptedMedia';
import ItemActionBar from './ItemActionBar';
import ItemActionSheet from './ItemActionSheet';
import VaultGate from './VaultGate';

function Viewer({itemId}) {
  const {t} = useTranslation();
  const {formatBytes, formatDate} = useFormat();
  const navigation = useNavigation();
  const isRtl = useIsRtl();
  const {items} = useVaultStatus();
  const [request, setRequest] = useState(null);
  const index = items.findIndex(({id}) => id === itemId);
  const item = items[index];
  const shouldClose = !item && !request;

  useEffect(() => {
    if (shouldClose) {
      navigation.goBack();
    }
  }, [shouldClose, navigation]);

  function showNeighbor(offset) {
    const neighbor = items[index + offset];
    if (neighbor) {
      navigation.setParams({itemId: neighbor.id});
    }
  }

  function handleSwipe(direction) {
    const offset = {left: 1, right: -1}[direction];
    if (offset) {
      showNeighbor(isRtl ? -offset : offset);
    }
  }

  return (
    <>
      {item && (
        <>
          <ScreenHeader
            title={item.fileName ? formatDate(item.takenAt) : t('tabs.Vault')}
            subtitle={
              item.fileName && `${formatBytes(item.bytes)} · ${item.fileName}`
            }
          />
          {item.isDamaged ? (
            <StateView
              icon={FileX}
              tone="trash"
              title={t('vault.damaged')}
              message={t('vault.errors.INTEGRITY_FAILED')}
            />
          ) : (
            <DecryptedMedia key={item.id} item={item} onSwipe={handleSwipe} />
          )}
          <View style={styles.pager}>
            <IconButton
              icon={ChevronLeft}
              isDirectional
              label={t('vault.previous')}
              disabled={index === 0}
              onPress={() => showNeighbor(-1)}
            />
            <AppText variant="footnote" color="textSecondary">
              {t('vault.position', {position: index + 1, total: items.length})}
            </AppText>
            <IconButton
              icon={ChevronRight}
              isDirectional
              label={t('vault.next')}
              disabled={index === items.length - 1}
              onPress={() => showNeighbor(1)}
            />
          </View>
          <ItemActionBar
            items={[item]}
            onRequest={setRequest}
            style={styles.bar}
          />
        </>
      )}
      {request && (
        <ItemActionSheet {...request} onClose={() => setRequest(null)} />
      )}
    </>
  );
}

export default function ViewerScreen({route}) {
  const {t} = useTranslation();
  return (
    <Screen style={styles.screen}>
      <VaultGate header={<ScreenHeader title={t('tabs.Vault')} />}>
        <Viewer itemId={route.params.itemId} />
      </VaultGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: {backgroundColor: colors.viewerBackground},
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  bar: {
    paddingTop: 0,
    borderTopWidth: 0,
    backgroundColor: colors.viewerBackground,
  },
});
