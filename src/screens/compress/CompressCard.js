import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import DirectionalIcon from '../../components/DirectionalIcon';
import IconTile from '../../components/IconTile';
import PreviewStrip from '../../components/PreviewStrip';
import ProgressBar from '../../components/ProgressBar';
import {useCompressionSummary} from '../../hooks/compress/useCompressionQueries';
import {useIsPro} from '../../hooks/useEntitlement';
import {useFormat} from '../../hooks/useFormat';
import {colors, spacing} from '../../styles/theme';
import {ICON_BY_KIND} from './kindIcons';

function describeSummary(
  {phase, isSupported, count, savingBytes},
  {t, formatBytes},
) {
  if (phase !== 'idle') {
    return t(`compress.phase.${phase}`);
  }
  if (!isSupported) {
    return t('compress.unsupportedTitle');
  }
  return count > 0
    ? t('compress.cardSaving', {count, size: formatBytes(savingBytes)})
    : t('compress.emptyTitle');
}

export default function CompressCard({kind}) {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const {data: summary} = useCompressionSummary(kind);
  if (!summary) {
    return null;
  }

  const {phase, isSupported, count, jobCount, unfinishedCount, previewItems} =
    summary;
  const hasBatch = phase !== 'idle';
  const hasCandidates = !hasBatch && isSupported && count > 0;
  // A batch stays reachable after Pro lapses, and a phone that cannot compress is not sold Pro for it.
  const isLocked = !isPro && !hasBatch && isSupported;
  const description = describeSummary(summary, {t, formatBytes});
  return (
    <Card
      style={styles.card}
      onPress={() =>
        isLocked
          ? navigation.navigate('Paywall')
          : navigation.navigate('Compress', {kind})
      }>
      <View style={styles.header}>
        <IconTile
          icon={ICON_BY_KIND[kind]}
          tone={hasBatch || hasCandidates ? 'accent' : 'neutral'}
        />
        <View style={styles.texts}>
          <AppText variant="label">{t(`compress.${kind}.title`)}</AppText>
          <AppText
            variant="footnote"
            color={hasBatch ? 'accent' : 'textSecondary'}>
            {description}
          </AppText>
        </View>
        {isLocked ? (
          <Badge icon={LockKeyhole} label={t('common.pro')} tone="pro" />
        ) : (
          <DirectionalIcon
            icon={ChevronRight}
            color={colors.textSecondary}
            size={20}
          />
        )}
      </View>
      {hasCandidates && !isLocked && (
        <PreviewStrip items={previewItems} totalCount={count} />
      )}
      {unfinishedCount > 0 && (
        <ProgressBar
          fraction={1 - unfinishedCount / jobCount}
          label={description}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
