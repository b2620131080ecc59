import {FlashList} from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import BottomBar from '../../../components/BottomBar';
import Button from '../../../components/Button';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import {useCategoryReview} from '../../../hooks/clean/useCategoryReview';
import {useCountAndSize} from '../../../hooks/clean/useCountAndSize';
import {useGroupList} from '../../../hooks/clean/useGroupList';
import {useFormat} from '../../../hooks/useFormat';
import NothingLeft from '../NothingLeft';
import GroupRow from './GroupRow';

const SKELETON_HEIGHTS = [240, 240, 240];
const getGroupKey = group => String(group.groupId);

export default function GroupReviewScreen({route}) {
  const {category} = route.params;
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  const formatCountAndSize = useCountAndSize();
  const {groupsQuery, loadMore, pinGroup, unpinGroups} = useGroupList(category);
  const review = useCategoryReview(category);
  const count = review.entries.length;

  async function trashLookAlikes() {
    if (await review.trashEntries(review.entries)) {
      unpinGroups();
    }
  }

  const renderGroup = useCallback(
    ({item}) => <GroupRow group={item} category={category} onPin={pinGroup} />,
    [category, pinGroup],
  );

  const renderGroups = groups =>
    groups.length === 0 ? (
      <NothingLeft hasTrashed={review.hasTrashed} />
    ) : (
      <>
        <FlashList
          data={groups}
          keyExtractor={getGroupKey}
          renderItem={renderGroup}
          onEndReached={loadMore}
          onEndReachedThreshold={2}
        />
        <BottomBar>
          <Button
            variant="trash"
            testID="trash-look-alikes"
            icon={Trash}
            disabled={count === 0}
            label={
              count === 0
                ? t('clean.groups.trash')
                : t('clean.groups.trashCount', {
                    count,
                    size: formatBytes(review.totalBytes),
                  })
            }
            onPress={trashLookAlikes}
          />
        </BottomBar>
      </>
    );

  return (
    <Screen>
      <ScreenHeader
        title={t(`clean.categories.${category}`)}
        subtitle={count > 0 && formatCountAndSize(count, review.totalBytes)}
      />
      <QueryView query={review.entriesQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {() => (
          <QueryView query={groupsQuery} skeletonHeights={SKELETON_HEIGHTS}>
            {renderGroups}
          </QueryView>
        )}
      </QueryView>
      {review.confirmationSheet}
    </Screen>
  );
}
