import FileImage from 'lucide-react-native/icons/file-image';
import FileX from 'lucide-react-native/icons/file-x';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import CheckMark from '../../components/CheckMark';
import MediaTile from '../../components/MediaTile';
import Touchable from '../../components/Touchable';
import {useVaultThumbnail} from '../../hooks/vault/useVaultThumbnail';
import {hasThumbnail} from '../../services/vault/sections';
import {colors, sizes, spacing} from '../../styles/theme';

function PictureTile(props) {
  return <MediaTile {...props} uri={useVaultThumbnail(props.item.id)} />;
}

function PlaceholderTile({item, isSelected, onPress, onLongPress}) {
  const {t} = useTranslation();
  const isSelectable = isSelected !== undefined;
  const Icon = item.isDamaged ? FileX : FileImage;
  const color = item.isDamaged ? colors.trash : colors.textSecondary;
  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress(item)}
      onLongPress={() => onLongPress(item)}
      style={styles.cell}>
      <View style={styles.frame}>
        <Icon color={color} size={28} />
        <AppText variant="caption" color={color} numberOfLines={2} isCentered>
          {item.isDamaged ? t('vault.damaged') : item.fileName}
        </AppText>
        {isSelectable && (
          <CheckMark isChecked={isSelected} style={styles.checkMark} />
        )}
      </View>
    </Touchable>
  );
}

function VaultTile(props) {
  const hasPicture = !props.item.isDamaged && hasThumbnail(props.item.sections);
  return hasPicture ? (
    <PictureTile {...props} />
  ) : (
    <PlaceholderTile {...props} />
  );
}

export default memo(VaultTile);

const styles = StyleSheet.create({
  cell: {padding: sizes.gridGap / 2},
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.surface,
  },
  checkMark: {position: 'absolute', end: 6, top: 6},
});
