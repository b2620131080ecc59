import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import CheckMark from '../../components/CheckMark';
import Touchable from '../../components/Touchable';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../styles/theme';
import RowThumbnail from './RowThumbnail';

function CandidateRow({candidate, isSelected, onToggle}) {
  const {t} = useTranslation();
  const {formatBytes, formatDate} = useFormat();
  const estimate = t('compress.estimate', {
    before: formatBytes(candidate.bytes),
    after: formatBytes(candidate.estimatedBytes),
  });
  const date = formatDate(candidate.takenAt);
  return (
    <View style={styles.row}>
      <RowThumbnail item={candidate} />
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={`${estimate}, ${date}`}
        onPress={() => onToggle(candidate)}
        style={styles.option}>
        <View style={styles.texts}>
          <AppText variant="label">{estimate}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {date}
          </AppText>
        </View>
        <CheckMark isChecked={isSelected} />
      </Touchable>
    </View>
  );
}

export default memo(CandidateRow);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingStart: spacing.lg},
  option: {
    flex: 1,
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.md,
    paddingEnd: spacing.lg,
  },
  texts: {flex: 1},
});
