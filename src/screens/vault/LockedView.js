import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import StateView from '../../components/StateView';
import {ErrorCode} from '../../utils/errors';
import {describeVaultError} from './describeVaultError';
import VaultIllustration from './VaultIllustration';

export default function LockedView({unlocking}) {
  const {t} = useTranslation();
  const hasFailed =
    unlocking.isError && unlocking.error.code !== ErrorCode.CANCELLED;
  return (
    <StateView
      illustration={<VaultIllustration tone={hasFailed ? 'trash' : 'accent'} />}
      title={t('vault.locked.title')}
      message={
        hasFailed
          ? describeVaultError(unlocking.error, t)
          : t('vault.locked.message')
      }>
      <Button
        icon={FingerprintPattern}
        label={t(hasFailed ? 'common.tryAgain' : 'vault.locked.unlock')}
        isLoading={unlocking.isPending}
        onPress={unlocking.mutate}
      />
    </StateView>
  );
}
