import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import BottomBar from '../../components/BottomBar';
import Button from '../../components/Button';
import CheckMark from '../../components/CheckMark';
import Touchable from '../../components/Touchable';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';
import {useAuthenticationPrompt} from '../../hooks/vault/useAuthenticationPrompt';
import {sizes, spacing} from '../../styles/theme';
import RecoveryCodeCard from './RecoveryCodeCard';

/** The last step of set-up. Nothing is stored until the user confirms that `recoveryCode` is saved. */
export default function SaveCodeView({recoveryCode}) {
  const {t} = useTranslation();
  const {vault} = useServices();
  const {showError} = useToast();
  const prompt = useAuthenticationPrompt();
  const [isSaved, setIsSaved] = useState(false);
  const setup = useMutation({
    mutationFn: () => vault.setUp(recoveryCode, prompt),
    onError: showError,
  });

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="subtitle" role="heading">
          {t('vault.setup.saveCode')}
        </AppText>
        <AppText color="textSecondary">{t('vault.code.explanation')}</AppText>
        <RecoveryCodeCard recoveryCode={recoveryCode} />
      </ScrollView>
      <BottomBar style={styles.bar}>
        <Touchable
          role="checkbox"
          aria-checked={isSaved}
          onPress={() => setIsSaved(!isSaved)}
          style={styles.confirmation}>
          <CheckMark isChecked={isSaved} />
          <AppText style={styles.confirmationText}>
            {t('vault.setup.codeSaved')}
          </AppText>
        </Touchable>
        <Button
          label={t('vault.setup.create')}
          disabled={!isSaved}
          isLoading={setup.isPending}
          onPress={setup.mutate}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm},
  bar: {gap: spacing.xs, paddingTop: spacing.xs},
  confirmation: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  confirmationText: {flex: 1},
});
