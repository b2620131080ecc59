import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import {useServices} from '../../hooks/useServices';
import {useTextStyle} from '../../hooks/useTextStyle';
import {useToast} from '../../hooks/useToast';
import {useAuthenticationPrompt} from '../../hooks/vault/useAuthenticationPrompt';
import {colors, radii, spacing} from '../../styles/theme';
import {ErrorCode} from '../../utils/errors';
import {describeVaultError} from './describeVaultError';

/** The field comes early on the page, so that the keyboard covers neither it nor its error. */
export default function RecoveryView() {
  const {t} = useTranslation();
  const {platform, vault} = useServices();
  const {showError} = useToast();
  const prompt = useAuthenticationPrompt();
  const inputTextStyle = useTextStyle('label', 'latin');
  const [recoveryCode, setRecoveryCode] = useState('');
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  const recovery = useMutation({
    mutationFn: () => vault.recover(recoveryCode, prompt),
  });
  const erasure = useMutation({
    mutationFn: vault.eraseVault,
    onError: showError,
  });
  const hasFailed =
    recovery.isError && recovery.error.code !== ErrorCode.CANCELLED;

  function changeCode(text) {
    setRecoveryCode(text);
    recovery.reset();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <AppText variant="subtitle" role="heading">
          {t('vault.recovery.title')}
        </AppText>
        <AppText color="textSecondary">{t('vault.recovery.message')}</AppText>
        <AppText variant="label">{t('vault.code.title')}</AppText>
        <TextInput
          aria-label={t('vault.code.title')}
          value={recoveryCode}
          onChangeText={changeCode}
          onSubmitEditing={() => recovery.mutate()}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          keyboardType={
            platform.os === 'android' ? 'visible-password' : 'ascii-capable'
          }
          keyboardAppearance="dark"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          selectionColor={colors.accent}
          style={[
            inputTextStyle,
            styles.input,
            hasFailed && styles.invalidInput,
          ]}
        />
        {hasFailed && (
          <AppText role="alert" variant="footnote" color="dangerText">
            {describeVaultError(recovery.error, t)}
          </AppText>
        )}
        <Button
          label={t('vault.locked.unlock')}
          disabled={!recoveryCode.trim()}
          isLoading={recovery.isPending}
          onPress={recovery.mutate}
        />
        <Button
          variant="text"
          label={t('vault.recovery.lostCode')}
          onPress={() => setIsConfirmingErase(true)}
        />
        <ConfirmSheet
          isVisible={isConfirmingErase}
          title={t('vault.recovery.eraseTitle')}
          message={t('vault.recovery.eraseMessage')}
          confirmLabel={t('vault.delete.action')}
          confirmVariant="danger"
          isLoading={erasure.isPending}
          onConfirm={erasure.mutate}
          onCancel={() => setIsConfirmingErase(false)}
        />
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  content: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm},
  input: {
    minHeight: 76,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    letterSpacing: 1,
    textAlignVertical: 'top',
    writingDirection: 'ltr',
  },
  invalidInput: {borderColor: colors.dangerText},
});
