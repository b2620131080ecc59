import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import BottomBar from '../../../components/BottomBar';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import MediaViewer from '../../../components/MediaViewer';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import {useGroupActions} from '../../../hooks/clean/useGroupActions';
import {useFormat} from '../../../hooks/useFormat';
import {useServiceQuery} from '../../../hooks/useServiceQuery';
import {useTrashFlow} from '../../../hooks/useTrashFlow';
import {colors, spacing} from '../../../styles/theme';
import NothingLeft from '../NothingLeft';
import MemberBadge from './MemberBadge';
import MemberStrip from './MemberStrip';

function Comparison({group, initialAssetId, onTrash}) {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  const {setKeeper} = useGroupActions();
  const [assetId, setAssetId] = useState(initialAssetId);
  const member =
    group.members.find(candidate => candidate.assetId === assetId) ??
    group.members[0];
  const details = [
    member.width > 0 && t('clean.groups.resolution', member),
    member.isCloudOnly ? t('media.inCloud') : formatBytes(member.bytes),
  ];

  return (
    <>
      {/* One viewer for every member, so that zoom and offset persist. */}
      <View style={styles.viewer}>
        <MediaViewer item={member} />
      </View>
      <View style={styles.details}>
        <AppText variant="footnote" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
        <MemberBadge member={member} keeperReason={group.keeperReason} />
      </View>
      <MemberStrip
        members={group.members}
        selectedMember={member}
        onSelect={selected => setAssetId(selected.assetId)}
      />
      <BottomBar isRow>
        <Button
          icon={Star}
          disabled={member.isKeeper}
          label={t(
            member.isKeeper
              ? 'clean.groups.keeper'
              : 'clean.groups.keepInstead',
          )}
          onPress={() => setKeeper(group, member)}
          style={styles.keep}
        />
        <IconButton
          icon={Trash}
          variant="filled"
          color={colors.trash}
          label={t('clean.swipe.trash')}
          disabled={member.isKeeper || !member.isDeletable}
          onPress={() => onTrash(member)}
        />
      </BottomBar>
    </>
  );
}

export default function CompareScreen({route}) {
  const {groupId, category, assetId} = route.params;
  const {t} = useTranslation();
  const {requestTrash, confirmationSheet} = useTrashFlow();
  const groupQuery = useServiceQuery(
    ['group', groupId],
    ({cleanup}) => cleanup.getGroup(groupId),
    {refreshOn: ['cleanupChanged']},
  );
  return (
    <Screen>
      <ScreenHeader
        title={t('clean.groups.compare')}
        subtitle={t('clean.groups.compareHint')}
      />
      <QueryView query={groupQuery} skeletonHeights={[420, 64]}>
        {group =>
          group ? (
            <Comparison
              group={group}
              initialAssetId={assetId}
              onTrash={member =>
                requestTrash([member], {category, includesProtected: true})
              }
            />
          ) : (
            <NothingLeft />
          )
        }
      </QueryView>
      {confirmationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1, backgroundColor: colors.viewerBackground},
  details: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
  keep: {flex: 1},
});
