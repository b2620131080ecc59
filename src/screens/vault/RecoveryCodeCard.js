import {chunk} from 'es-toolkit';
import Copy from 'lucide-react-native/icons/copy';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';
import {colors, radii, spacing} from '../../styles/theme';

const GROUPS_PER_ROW = 4;

export default function RecoveryCodeCard({recoveryCode, style}) {
  const {t} = useTranslation();
  const {clipboard} = useServices().platform;
  const {showToast, showError} = useToast();
  const copyCode = () =>
    clipboard
      .setText(recoveryCode)
      .then(() => showToast(t('vault.code.copied')), showError);

  return (
    <Card style={[styles.card, style]}>
      <View
        accessible
        aria-label={[...recoveryCode].join(' ')}
        testID="recovery-code"
        style={styles.code}>
        {chunk(recoveryCode.split('-'), GROUPS_PER_ROW).map(
          (groups, rowIndex) => (
            <AppText
              key={rowIndex}
              variant="heading"
              color="keep"
              script="latin"
              isCentered
              maxFontSizeMultiplier={1}
              style={styles.row}>
              {groups.join('-')}
            </AppText>
          ),
        )}
      </View>
      <Button
        variant="text"
        isCompact
        icon={Copy}
        label={t('vault.code.copy')}
        onPress={copyCode}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, padding: spacing.sm},
  code: {
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  row: {
    writingDirection: 'ltr',
    letterSpacing: 1,
    fontVariant: ['tabular-nums'],
  },
});
