import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import BottomBar from '../../components/BottomBar';
import Button from '../../components/Button';
import StateView from '../../components/StateView';
import {useServices} from '../../hooks/useServices';
import FailureList from './FailureList';
import VaultIllustration from './VaultIllustration';

export default function MoveOutcome({
  outcome: {completedCount, failures, isCancelled},
  onRetry,
  onDone,
}) {
  const {t} = useTranslation();
  const {os} = useServices().platform;
  const hasMoved = completedCount > 0;
  const isComplete = !isCancelled && failures.length === 0;
  const incompleteMessage = hasMoved
    ? t('vault.move.restUnchanged')
    : t('vault.move.galleryUnchanged');
  return (
    <>
      <StateView
        illustration={
          <VaultIllustration
            icon={hasMoved ? Check : X}
            tone={hasMoved ? 'accent' : 'trash'}
            isSmall={failures.length > 0}
          />
        }
        title={
          hasMoved
            ? t('vault.move.done', {count: completedCount})
            : t('vault.move.nothingMoved')
        }
        message={isComplete ? undefined : incompleteMessage}>
        {hasMoved && (
          <Banner icon={Trash2} message={t(`vault.move.trashNotice.${os}`)} />
        )}
        <FailureList failures={failures} />
      </StateView>
      <BottomBar>
        {!hasMoved && onRetry && (
          <Button
            variant="secondary"
            label={t('common.tryAgain')}
            onPress={onRetry}
          />
        )}
        <Button label={t('common.done')} onPress={onDone} />
      </BottomBar>
    </>
  );
}
