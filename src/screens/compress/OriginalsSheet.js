import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ConfirmSheet from '../../components/ConfirmSheet';
import RadioCard from '../../components/RadioCard';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../styles/theme';

/** Asks whether to replace the originals or keep both. `onConfirm` receives `keepOriginal`. */
export default function OriginalsSheet({
  isVisible,
  estimatedBytes,
  onConfirm,
  onCancel,
}) {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  const [keepOriginal, setKeepOriginal] = useState(false);
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('compress.choiceTitle')}
      confirmLabel={t('compress.start')}
      onConfirm={() => onConfirm(keepOriginal)}
      onCancel={onCancel}>
      <View role="radiogroup" style={styles.options}>
        <RadioCard
          title={t('compress.replace')}
          description={t('compress.replaceHint')}
          isSelected={!keepOriginal}
          onPress={() => setKeepOriginal(false)}
        />
        <RadioCard
          title={t('compress.keepBoth')}
          description={t('compress.keepBothHint', {
            size: formatBytes(estimatedBytes),
          })}
          isSelected={keepOriginal}
          onPress={() => setKeepOriginal(true)}
        />
      </View>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.sm},
});
