import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Shrink from 'lucide-react-native/icons/shrink';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ProgressBar from '../../components/ProgressBar';
import {useJobProgress} from '../../hooks/compress/useCompressionQueries';
import {useServices} from '../../hooks/useServices';
import {spacing} from '../../styles/theme';
import SavingCard from './SavingCard';

function ProgressCard({kind, batch}) {
  const {t} = useTranslation();
  const {os} = useServices().platform;
  const jobProgress = useJobProgress(kind);
  const isRunning = batch.phase === 'running';
  const finishedCount = batch.jobCount - batch.unfinishedCount;
  const progressText = t('compress.progress', {
    finished: finishedCount,
    total: batch.jobCount,
  });
  return (
    <Card style={styles.card}>
      <View style={styles.headline}>
        <View accessible aria-live="polite" style={styles.texts}>
          <AppText variant="footnote" color="textSecondary">
            {t(`compress.phase.${batch.phase}`)}
          </AppText>
          <AppText variant="title">{progressText}</AppText>
        </View>
        <IconTile
          icon={isRunning ? Shrink : Pause}
          tone={isRunning ? 'accent' : 'neutral'}
          size={48}
        />
      </View>
      <ProgressBar
        fraction={(finishedCount + jobProgress) / batch.jobCount}
        label={progressText}
      />
      <AppText variant="footnote" color="textSecondary">
        {t(isRunning ? `compress.runningHint.${os}` : 'compress.pausedHint')}
      </AppText>
    </Card>
  );
}

function NoResultCard() {
  const {t} = useTranslation();
  return (
    <Card style={styles.headline}>
      <View accessible style={styles.texts}>
        <AppText variant="heading">{t('compress.noResultTitle')}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {t('compress.noResultHint')}
        </AppText>
      </View>
      <IconTile icon={ShieldCheck} tone="neutral" size={48} />
    </Card>
  );
}

function getResultHintKey({phase, replacedCount}) {
  if (phase === 'awaitingTrash') {
    return 'compress.awaitingTrashHint';
  }
  return replacedCount > 0 ? 'compress.replacedHint' : 'compress.keptHint';
}

export default function BatchSummary({kind, batch}) {
  const {t} = useTranslation();
  if (batch.unfinishedCount > 0) {
    return <ProgressCard kind={kind} batch={batch} />;
  }
  if (batch.doneCount === 0) {
    return <NoResultCard />;
  }
  return (
    <SavingCard
      icon={Check}
      label={t('compress.smallerLabel')}
      beforeBytes={batch.originalBytes}
      afterBytes={batch.resultBytes}
      message={t(getResultHintKey(batch))}
    />
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  headline: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
