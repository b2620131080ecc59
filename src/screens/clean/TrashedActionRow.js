import {useMutation} from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Images from 'lucide-react-native/icons/images';
import Shrink from 'lucide-react-native/icons/shrink';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import {useCountAndSize} from '../../hooks/clean/useCountAndSize';
import {useFormat} from '../../hooks/useFormat';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';
import {colors, spacing} from '../../styles/theme';
import {ErrorCode} from '../../utils/errors';
import CategoryIcon from './CategoryIcon';

function getTitleKey({kind, category}) {
  if (category) {
    return `clean.categories.${category}`;
  }
  return kind === 'compress'
    ? 'clean.history.compressed'
    : 'clean.history.selection';
}

function RestoreButton({actionId}) {
  const {t} = useTranslation();
  const {trash} = useServices();
  const {showToast, showError} = useToast();
  const restore = useMutation({
    mutationFn: () => trash.restoreAction(actionId),
    onSuccess: count =>
      count > 0 && showToast(t('clean.history.restoredCount', {count})),
    onError: error =>
      error.code === ErrorCode.ASSET_NOT_FOUND
        ? showToast(t('clean.history.notInTrash'), 'danger')
        : showError(error),
  });
  return (
    <Button
      variant="secondary"
      isCompact
      label={t('clean.history.restore')}
      isLoading={restore.isPending}
      onPress={restore.mutate}
    />
  );
}

export default function TrashedActionRow({action}) {
  const {t} = useTranslation();
  const {formatDate, formatClockTime} = useFormat();
  const formatCountAndSize = useCountAndSize();
  const {gallery} = useServices().platform;
  const isRestored = action.trashedCount === 0;
  return (
    <View style={styles.row}>
      {action.category ? (
        <CategoryIcon category={action.category} />
      ) : (
        <IconTile
          icon={action.kind === 'compress' ? Shrink : Images}
          tone="neutral"
        />
      )}
      <View style={styles.body}>
        <View accessible style={styles.texts}>
          <AppText variant="label">{t(getTitleKey(action))}</AppText>
          <AppText variant="footnote">
            {formatCountAndSize(action.itemCount, action.bytes)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {`${formatDate(action.createdAt)} · ${formatClockTime(action.createdAt)}`}
          </AppText>
        </View>
        {isRestored && (
          <Badge
            icon={Check}
            tone="accent"
            label={t('clean.history.restored')}
          />
        )}
        {!isRestored && gallery.canRestore && (
          <RestoreButton actionId={action.actionId} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  // A long button wraps below the texts.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: {flexGrow: 1, flexBasis: 156},
});
