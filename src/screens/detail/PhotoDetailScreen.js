import ImageOff from 'lucide-react-native/icons/image-off';
import Info from 'lucide-react-native/icons/info';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AccessGate from '../../components/AccessGate';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import MediaViewer from '../../components/MediaViewer';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StateView from '../../components/StateView';
import {useFormat} from '../../hooks/useFormat';
import {useServiceQuery} from '../../hooks/useServiceQuery';
import {useTrashFlow} from '../../hooks/useTrashFlow';
import {colors} from '../../styles/theme';
import DetailActions from './DetailActions';
import DetailSheet from './DetailSheet';

export default function PhotoDetailScreen({navigation, route}) {
  const {t} = useTranslation();
  const {formatClockTime, formatDate} = useFormat();
  const {assetId} = route.params;
  const itemQuery = useServiceQuery(
    ['item', assetId],
    ({library}) => library.getItem(assetId),
    {refreshOn: ['libraryChanged']},
  );
  const {requestTrash, confirmationSheet} = useTrashFlow();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const item = itemQuery.data;

  async function trashItem() {
    if ((await requestTrash([item]))?.status === 'done') {
      navigation.goBack();
    }
  }

  const renderContent = () =>
    item ? (
      <>
        <MediaViewer item={item} />
        <DetailActions item={item} onTrash={trashItem} />
        <DetailSheet
          item={item}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      </>
    ) : (
      <StateView
        icon={ImageOff}
        tone="neutral"
        title={t('detail.goneTitle')}
        message={t('errors.ASSET_NOT_FOUND')}>
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </StateView>
    );

  return (
    <Screen style={item && styles.viewer}>
      <ScreenHeader
        title={item && formatDate(item.takenAt)}
        subtitle={item && formatClockTime(item.takenAt)}>
        {item && (
          <IconButton
            icon={Info}
            label={t('detail.details')}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </ScreenHeader>
      <AccessGate>
        <QueryView query={itemQuery} skeletonHeights={[420]}>
          {renderContent}
        </QueryView>
      </AccessGate>
      {confirmationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewer: {backgroundColor: colors.viewerBackground},
});
