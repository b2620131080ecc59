import {FlashList} from '@shopify/flash-list';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StateView from '../../components/StateView';
import {useServiceQuery} from '../../hooks/useServiceQuery';
import {useServices} from '../../hooks/useServices';
import {colors, spacing} from '../../styles/theme';
import TrashedActionRow from './TrashedActionRow';

export default function RecentlyTrashedScreen() {
  const {t} = useTranslation();
  const {platform, trash} = useServices();
  const actionsQuery = useServiceQuery(['cleanupActions'], trash.listActions, {
    refreshOn: ['cleanupChanged'],
  });

  const spaceNotice = (
    <Card style={styles.notice}>
      <ListRow
        icon={HardDrive}
        title={t('clean.history.spaceTitle')}
        description={t(`clean.history.${platform.os}`)}
        style={styles.noticeRow}
      />
    </Card>
  );

  return (
    <Screen>
      <ScreenHeader title={t('clean.history.title')} />
      <QueryView query={actionsQuery} skeletonHeights={[130, 76, 76, 76]}>
        {actions =>
          actions.length === 0 ? (
            <StateView
              icon={Trash}
              title={t('clean.history.emptyTitle')}
              message={t('clean.history.emptyMessage')}
            />
          ) : (
            <FlashList
              data={actions}
              keyExtractor={action => action.actionId}
              renderItem={({item}) => (
                <TrashedActionRow key={item.actionId} action={item} />
              )}
              maintainVisibleContentPosition={{disabled: true}}
              ListHeaderComponent={spaceNotice}
              contentContainerStyle={styles.list}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.xl},
  notice: {
    marginBottom: spacing.sm,
    paddingVertical: spacing.sm,
    backgroundColor: colors.accentTint,
  },
  noticeRow: {alignItems: 'flex-start'},
});
