import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';
import {useVaultOperation} from '../../hooks/vault/useVaultOperation';
import FailureList from './FailureList';
import OperationProgress from './OperationProgress';

/** Confirms and runs `action`, 'restore' or 'delete', on `items`. `onFinish` is called when the run ends. */
export default function ItemActionSheet({action, items, onFinish, onClose}) {
  const {t} = useTranslation();
  const {vault} = useServices();
  const {showToast, showError} = useToast();
  const runAction =
    action === 'restore' ? vault.restoreItems : vault.deleteItems;
  const operation = useVaultOperation(
    options =>
      runAction(
        items.map(item => item.id),
        options,
      ),
    {
      onSuccess({completedCount, failures}) {
        onFinish?.();
        if (completedCount > 0) {
          showToast(t(`vault.${action}.done`, {count: completedCount}));
        }
        if (failures.length === 0) {
          onClose();
        }
      },
      onError(error) {
        showError(error);
        onClose();
      },
    },
  );

  const cancelAction = operation.isPending ? operation.cancel : onClose;
  const dismissButton = (
    <Button
      variant="secondary"
      label={t(operation.isSuccess ? 'common.done' : 'common.cancel')}
      onPress={cancelAction}
    />
  );

  if (operation.isSuccess) {
    return (
      <Sheet
        isVisible
        title={t('vault.stillInVault')}
        footer={dismissButton}
        onClose={onClose}>
        <FailureList failures={operation.data.failures} />
      </Sheet>
    );
  }
  if (operation.isPending) {
    return (
      <Sheet
        isVisible
        title={t(`vault.${action}.running`)}
        footer={dismissButton}
        onClose={cancelAction}>
        <AppText color="textSecondary">{t('vault.keepOpen')}</AppText>
        <OperationProgress
          progress={operation.progress}
          itemCount={items.length}
        />
      </Sheet>
    );
  }
  const footer = (
    <>
      <Button
        variant={action === 'delete' ? 'danger' : 'primary'}
        label={t(`vault.${action}.action`)}
        onPress={operation.mutate}
      />
      {dismissButton}
    </>
  );
  return (
    <Sheet
      isVisible
      title={t(`vault.${action}.title`, {count: items.length})}
      footer={footer}
      onClose={onClose}>
      <AppText color="textSecondary">{t(`vault.${action}.message`)}</AppText>
    </Sheet>
  );
}
