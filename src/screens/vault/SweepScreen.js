import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AccessGate from '../../components/AccessGate';
import BottomBar from '../../components/BottomBar';
import Button from '../../components/Button';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SelectAllButton from '../../components/SelectAllButton';
import {useSelection} from '../../hooks/useSelection';
import {useServiceQuery} from '../../hooks/useServiceQuery';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';
import IndexingBanner from '../search/IndexingBanner';
import MoveButton from './MoveButton';
import RevealSheet from './RevealSheet';
import SweepEmptyState from './SweepEmptyState';
import SweepList from './SweepList';
import VaultGate from './VaultGate';

const NO_FLAGS = [];
const getAssetId = flag => flag.item.assetId;

function Sweep() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sensitive} = useServices();
  const {showError} = useToast();
  const query = useServiceQuery(
    ['sensitiveFlags'],
    () => sensitive.listFlags(),
    {refreshOn: ['sensitiveChanged', 'libraryChanged']},
  );
  const flags = query.data ?? NO_FLAGS;
  const selection = useSelection(flags, getAssetId);
  const {selectedKeys, selectedItems: selectedFlags, toggleItem} = selection;
  const [revealedFlag, setRevealedFlag] = useState(null);
  const dismissal = useMutation({
    mutationFn: dismissedFlags =>
      sensitive.dismissFlags(dismissedFlags.map(getAssetId)),
    onSettled: () => setRevealedFlag(null),
    onError: showError,
  });

  const renderFlags = () => (
    <>
      <IndexingBanner />
      <SweepList
        flags={flags}
        selectedKeys={selectedKeys}
        onToggle={toggleItem}
        onReveal={setRevealedFlag}
      />
      <BottomBar>
        {selectedFlags.length > 0 && (
          <Button
            variant="secondary"
            isCompact
            label={t('vault.sweep.dismiss')}
            onPress={() => dismissal.mutate(selectedFlags)}
          />
        )}
        <MoveButton
          items={selectedFlags.map(flag => flag.item)}
          onMove={assetIds => navigation.navigate('VaultMove', {assetIds})}
        />
      </BottomBar>
    </>
  );

  return (
    <>
      <ScreenHeader title={t('vault.sweep.title')}>
        {flags.length > 0 && <SelectAllButton selection={selection} />}
      </ScreenHeader>
      <AccessGate>
        <QueryView query={query} skeletonHeights={[92, 92, 92, 92]}>
          {flags.length > 0 ? renderFlags : () => <SweepEmptyState />}
        </QueryView>
      </AccessGate>
      {revealedFlag && (
        <RevealSheet
          flag={revealedFlag}
          onDismissFlag={() => dismissal.mutate([revealedFlag])}
          onClose={() => setRevealedFlag(null)}
        />
      )}
    </>
  );
}

export default function SweepScreen() {
  const {t} = useTranslation();
  return (
    <Screen>
      <VaultGate header={<ScreenHeader title={t('vault.sweep.title')} />}>
        <Sweep />
      </VaultGate>
    </Screen>
  );
}
