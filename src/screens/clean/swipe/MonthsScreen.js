import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ConfirmSheet from '../../../components/ConfirmSheet';
import Grid from '../../../components/Grid';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import {useServiceQuery} from '../../../hooks/useServiceQuery';
import {useServices} from '../../../hooks/useServices';
import {useToast} from '../../../hooks/useToast';
import {spacing} from '../../../styles/theme';
import NothingLeft from '../NothingLeft';
import MonthCard from './MonthCard';

export default function MonthsScreen({navigation}) {
  const {t} = useTranslation();
  const {swipe} = useServices();
  const {showError} = useToast();
  const [monthToReset, setMonthToReset] = useState(null);
  const monthsQuery = useServiceQuery(['months'], swipe.listMonths, {
    enabled: useIsFocused(),
    refreshOn: ['cleanupChanged'],
  });

  const openDeck = month => navigation.navigate('SwipeReview', {deckId: month});

  function resetMonth() {
    setMonthToReset(null);
    swipe
      .resetMonth(monthToReset)
      .then(() => openDeck(monthToReset), showError);
  }

  const renderMonth = ({item}) => (
    <MonthCard
      totals={item}
      onPress={() =>
        item.isReviewed ? setMonthToReset(item.month) : openDeck(item.month)
      }
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('clean.months.title')}
        subtitle={t('clean.months.description')}
      />
      <QueryView query={monthsQuery} skeletonHeights={[200, 200, 200]}>
        {months =>
          months.length === 0 ? (
            <NothingLeft />
          ) : (
            <Grid
              data={months}
              numColumns={2}
              keyExtractor={totals => totals.month}
              renderItem={renderMonth}
              contentContainerStyle={styles.list}
            />
          )
        }
      </QueryView>
      <ConfirmSheet
        isVisible={monthToReset !== null}
        title={t('clean.kept.resetTitle')}
        message={t('clean.kept.resetMessage')}
        confirmLabel={t('clean.kept.reset')}
        onConfirm={resetMonth}
        onCancel={() => setMonthToReset(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: 10, paddingBottom: spacing.xl},
});
