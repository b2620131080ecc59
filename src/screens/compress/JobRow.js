import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import ProgressBar from '../../components/ProgressBar';
import {useJobProgress} from '../../hooks/compress/useCompressionQueries';
import {useFormat} from '../../hooks/useFormat';
import {colors, spacing} from '../../styles/theme';
import RowThumbnail from './RowThumbnail';

const WAITING_INDICATOR = {icon: Clock, color: colors.textSecondary};
const INDICATOR_BY_STATUS = {
  done: {icon: CircleCheck, color: colors.accent},
  skipped: {icon: CircleMinus, color: colors.textSecondary},
  failed: {icon: CircleAlert, color: colors.dangerText},
};

function useJobTexts({
  status,
  reason,
  originalBytes,
  estimatedBytes,
  resultBytes,
  takenAt,
}) {
  const {t} = useTranslation();
  const {formatBytes, formatDate} = useFormat();
  const before = formatBytes(originalBytes);
  if (status === 'done') {
    return {
      title: t('compress.result', {before, after: formatBytes(resultBytes)}),
      detail: formatDate(takenAt),
    };
  }
  if (status === 'skipped' || status === 'failed') {
    return {
      title: t(`compress.status.${status}`, {size: before}),
      detail: t(`compress.reason.${reason}`),
    };
  }
  return {
    title: t('compress.estimate', {before, after: formatBytes(estimatedBytes)}),
    detail: t('compress.waiting'),
  };
}

function JobProgress({kind}) {
  const {t} = useTranslation();
  const {formatPercent} = useFormat();
  const progress = useJobProgress(kind);
  return (
    <View style={styles.progress}>
      <ProgressBar
        fraction={progress}
        label={t('compress.phase.running')}
        style={styles.progressBar}
      />
      <AppText variant="caption" color="accent">
        {formatPercent(progress)}
      </AppText>
    </View>
  );
}

function JobRow({job, isActive}) {
  const {title, detail} = useJobTexts(job);
  const {icon: Icon, color} =
    INDICATOR_BY_STATUS[job.status] ?? WAITING_INDICATOR;
  return (
    <View style={styles.row}>
      <RowThumbnail item={job.item} />
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        {isActive ? (
          <JobProgress kind={job.kind} />
        ) : (
          <AppText variant="footnote" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {!isActive && <Icon color={color} size={24} />}
    </View>
  );
}

export default memo(JobRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  texts: {flex: 1},
  progress: {
    minHeight: 19,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  progressBar: {flex: 1},
});
