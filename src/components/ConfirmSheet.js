import {useTranslation} from 'react-i18next';
import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';

export default function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  confirmVariant,
  isLoading,
  onConfirm,
  onCancel,
  children,
}) {
  const {t} = useTranslation();
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={onCancel}
      />
    </>
  );
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onCancel}
      title={title}
      footer={footer}>
      {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
      {children}
    </Sheet>
  );
}
