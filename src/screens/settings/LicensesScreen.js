import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Sheet from '../../components/Sheet';
import {useServiceQuery} from '../../hooks/useServiceQuery';
import {spacing} from '../../styles/theme';
import {isolateLeftToRight} from '../../utils/isolateLeftToRight';

const loadLicenses = async () =>
  (await import('../../assets/licenses.generated.json')).default;

export default function LicensesScreen() {
  const {t} = useTranslation();
  const licensesQuery = useServiceQuery(['licenses'], loadLicenses);
  const [openEntry, setOpenEntry] = useState(null);
  const closeSheet = () => setOpenEntry(null);

  return (
    <Screen>
      <ScreenHeader title={t('settings.licenses')} />
      <QueryView query={licensesQuery} skeletonHeights={[56, 56, 56, 56]}>
        {entries => (
          <FlashList
            data={entries}
            keyExtractor={entry => entry.name}
            renderItem={({item}) => (
              <ListRow
                title={isolateLeftToRight(item.name)}
                description={item.license}
                onPress={() => setOpenEntry(item)}
                style={styles.row}
              />
            )}
          />
        )}
      </QueryView>
      <Sheet
        isVisible={openEntry !== null}
        title={openEntry && isolateLeftToRight(openEntry.name)}
        onClose={closeSheet}
        footer={
          <Button
            variant="secondary"
            label={t('common.done')}
            onPress={closeSheet}
          />
        }>
        <AppText
          variant="footnote"
          color="textSecondary"
          selectable
          style={styles.text}>
          {openEntry?.text}
        </AppText>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg},
  text: {writingDirection: 'ltr'},
});
