import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ListRow from '../../components/ListRow';
import {colors, radii, spacing} from '../../styles/theme';

export default function LockedResultsRow({totalCount}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Lock}
      tone="pro"
      title={t('search.seeAll', {count: totalCount})}
      description={t('search.freeLimit')}
      onPress={() => navigation.navigate('Paywall')}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    margin: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.proTint,
    backgroundColor: colors.surface,
  },
});
