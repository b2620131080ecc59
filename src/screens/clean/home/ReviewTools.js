import {useNavigation} from '@react-navigation/native';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Card from '../../../components/Card';
import ConfirmSheet from '../../../components/ConfirmSheet';
import ListRow from '../../../components/ListRow';
import {useServices} from '../../../hooks/useServices';
import {useToast} from '../../../hooks/useToast';
import {spacing} from '../../../styles/theme';

export default function ReviewTools({keptCount}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {cleanup} = useServices();
  const {showError} = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function clearKeptItems() {
    setIsSheetVisible(false);
    cleanup.clearKeptItems().catch(showError);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon={CalendarDays}
        title={t('clean.months.title')}
        description={t('clean.months.description')}
        onPress={() => navigation.navigate('Months')}
      />
      {keptCount > 0 && (
        <ListRow
          icon={BookmarkCheck}
          title={t('clean.kept.title')}
          description={t('common.items', {count: keptCount})}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={t('clean.kept.resetTitle')}
        message={t('clean.kept.resetMessage')}
        confirmLabel={t('clean.kept.reset')}
        onConfirm={clearKeptItems}
        onCancel={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.sm},
});
