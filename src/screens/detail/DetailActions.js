import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import {useProAction} from '../../hooks/useEntitlement';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';
import {colors, radii, spacing} from '../../styles/theme';

function DetailAction({icon: Icon, label, color = colors.text, ...props}) {
  return (
    <Touchable aria-label={label} style={styles.action} {...props}>
      <Icon color={color} size={22} />
      <AppText
        variant="caption"
        color={color}
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
    </Touchable>
  );
}

export default function DetailActions({item, onTrash}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {share} = useServices();
  const {showError} = useToast();
  const runProAction = useProAction();
  const shareMutation = useMutation({
    mutationFn: () => share.shareItem(item),
    onError: showError,
  });

  return (
    <View style={styles.pill}>
      <DetailAction
        icon={Share2}
        label={t('detail.share')}
        disabled={shareMutation.isPending}
        onPress={() => shareMutation.mutate()}
      />
      <DetailAction
        icon={ScanSearch}
        label={t('detail.findSimilar')}
        onPress={() =>
          runProAction(() => navigation.push('SimilarPhotos', {item}))
        }
      />
      <DetailAction
        icon={LockKeyhole}
        label={t('detail.moveToVault')}
        disabled={!item.isDeletable}
        onPress={() =>
          navigation.navigate('VaultMove', {assetIds: [item.assetId]})
        }
      />
      <DetailAction
        icon={Trash2}
        label={t('detail.trash')}
        color={colors.trash}
        disabled={!item.isDeletable}
        onPress={onTrash}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    margin: spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.swipeCard,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  action: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
});
