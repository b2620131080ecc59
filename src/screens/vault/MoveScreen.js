import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import BottomBar from '../../components/BottomBar';
import Button from '../../components/Button';
import ErrorState from '../../components/ErrorState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StateView from '../../components/StateView';
import {useIsPro} from '../../hooks/useEntitlement';
import {useServiceQuery} from '../../hooks/useServiceQuery';
import {useServices} from '../../hooks/useServices';
import {useVaultOperation} from '../../hooks/vault/useVaultOperation';
import {useVaultScreen} from '../../hooks/vault/useVaultScreen';
import {useVaultStatus} from '../../hooks/vault/useVaultStatus';
import MoveOutcome from './MoveOutcome';
import OperationProgress from './OperationProgress';
import ProOffer from './ProOffer';
import VaultGate from './VaultGate';
import VaultIllustration from './VaultIllustration';

function MoveProgress({progress, itemCount, onCancel}) {
  const {t} = useTranslation();
  return (
    <>
      <StateView
        illustration={<VaultIllustration fraction={progress?.fraction ?? 0} />}
        title={t('vault.move.running')}
        message={t('vault.move.explanation')}>
        <OperationProgress progress={progress} itemCount={itemCount} />
      </StateView>
      <BottomBar>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      </BottomBar>
    </>
  );
}

/** Starts the move as soon as the vault is unlocked. Its outcome stays visible if the vault locks again. */
function Move({assetIds, itemCount, onDone}) {
  const {vault} = useServices();
  const {phase} = useVaultStatus();
  const move = useVaultOperation(options =>
    vault.moveAssets(assetIds, options),
  );
  const {isIdle, mutate: startMove} = move;

  useEffect(() => {
    if (isIdle && phase === 'unlocked') {
      startMove();
    }
  }, [isIdle, phase, startMove]);

  if (isIdle) {
    return <VaultGate />;
  }
  if (move.isError) {
    return <ErrorState error={move.error} onRetry={move.reset} />;
  }
  return move.isSuccess ? (
    <MoveOutcome outcome={move.data} onRetry={move.reset} onDone={onDone} />
  ) : (
    <MoveProgress
      progress={move.progress}
      itemCount={itemCount}
      onCancel={move.cancel}
    />
  );
}

/** Moves `route.params.assetIds` into the vault, through whichever of Pro, set-up and unlock is still needed. */
export default function MoveScreen({
  navigation,
  route: {
    params: {assetIds},
  },
}) {
  const {t} = useTranslation();
  const isPro = useIsPro();
  const planQuery = useServiceQuery(['vaultMovePlan', assetIds], ({vault}) =>
    vault.planMove(assetIds),
  );
  const closeScreen = () => navigation.goBack();
  useVaultScreen();

  function renderPlan({assets, failures}) {
    if (assets.length === 0) {
      return (
        <MoveOutcome
          outcome={{completedCount: 0, failures}}
          onDone={closeScreen}
        />
      );
    }
    return isPro ? (
      <Move
        assetIds={assetIds}
        itemCount={assets.length}
        onDone={closeScreen}
      />
    ) : (
      <ProOffer />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('vault.move.title')} onClose={closeScreen} />
      <QueryView query={planQuery} skeletonHeights={[240]}>
        {renderPlan}
      </QueryView>
    </Screen>
  );
}
