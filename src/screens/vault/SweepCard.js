import {useNavigation} from '@react-navigation/native';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ListRow from '../../components/ListRow';
import ProBadge from '../../components/ProBadge';
import {useIsPro, useProAction} from '../../hooks/useEntitlement';
import {useServiceQuery} from '../../hooks/useServiceQuery';
import {colors, radii, spacing} from '../../styles/theme';

export default function SweepCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const runProAction = useProAction();
  const {data: flagCount} = useServiceQuery(
    ['sensitiveFlagCount'],
    ({sensitive}) => sensitive.countFlags(),
    {
      refreshOn: ['sensitiveChanged', 'libraryChanged'],
    },
  );
  const hasFlags = flagCount > 0;
  return (
    <ListRow
      icon={ScanSearch}
      tone={hasFlags ? 'trash' : 'accent'}
      title={t('vault.sweep.title')}
      description={
        hasFlags
          ? t('vault.sweep.found', {count: flagCount})
          : t('vault.facts.sweep')
      }
      descriptionColor={hasFlags ? 'trash' : undefined}
      onPress={() => runProAction(() => navigation.navigate('SensitiveSweep'))}
      style={styles.card}>
      {isPro ? undefined : <ProBadge />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
