import ShieldOff from 'lucide-react-native/icons/shield-off';
import {useTranslation} from 'react-i18next';
import AccessGate from '../../components/AccessGate';
import ErrorState from '../../components/ErrorState';
import Skeleton from '../../components/Skeleton';
import StateView from '../../components/StateView';
import {useIsPro} from '../../hooks/useEntitlement';
import {useVaultEntry} from '../../hooks/vault/useVaultEntry';
import {useVaultScreen} from '../../hooks/vault/useVaultScreen';
import {useVaultStatus} from '../../hooks/vault/useVaultStatus';
import LockedView from './LockedView';
import ProOffer from './ProOffer';
import RecoveryView from './RecoveryView';
import SetupView from './SetupView';
import VaultIllustration from './VaultIllustration';

function ClosedVault({phase, entry}) {
  const {t} = useTranslation();
  const isPro = useIsPro();
  if (entry.statusError) {
    return <ErrorState error={entry.statusError} onRetry={entry.retryStatus} />;
  }
  switch (phase) {
    case 'unavailable':
      return (
        <StateView
          illustration={<VaultIllustration icon={ShieldOff} tone="trash" />}
          title={t('vault.unavailable.title')}
          message={t('vault.unavailable.message')}
        />
      );
    // An existing vault opens without gallery access; only a new one needs it.
    case 'needsSetup':
      return <AccessGate>{isPro ? <SetupView /> : <ProOffer />}</AccessGate>;
    case 'locked':
      return <LockedView unlocking={entry.unlocking} />;
    case 'needsRecovery':
      return <RecoveryView />;
    default:
      return <Skeleton heights={[88, 240]} />;
  }
}

/** Renders `children` while the vault is unlocked, and otherwise `header` above the step that opens it. */
export default function VaultGate({header, children}) {
  useVaultScreen();
  const entry = useVaultEntry();
  const {phase} = useVaultStatus();
  if (phase === 'unlocked') {
    return children;
  }
  return (
    <>
      {header}
      <ClosedVault phase={phase} entry={entry} />
    </>
  );
}
