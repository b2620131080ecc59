import {FlashList} from '@shopify/flash-list';
import BookUser from 'lucide-react-native/icons/book-user';
import CreditCard from 'lucide-react-native/icons/credit-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import {useFormat} from '../../hooks/useFormat';
import {colors, spacing} from '../../styles/theme';
import SweepRow from './SweepRow';

// In display order.
const TYPE_ICONS = {passport: BookUser, card: CreditCard, password: KeyRound};
const NO_POSITION_ANCHOR = {disabled: true};

function buildRows(flags) {
  return Object.keys(TYPE_ICONS).flatMap(type => {
    const typeFlags = flags.filter(flag => flag.type === type);
    const flagRows = typeFlags.map(flag => ({
      kind: 'flag',
      key: flag.item.assetId,
      flag,
    }));
    return typeFlags.length > 0
      ? [
          {kind: 'section', key: type, type, count: typeFlags.length},
          ...flagRows,
        ]
      : [];
  });
}

function SectionHeader({type, count}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const Icon = TYPE_ICONS[type];
  return (
    <View style={styles.section}>
      <Icon color={colors.accent} size={20} />
      <AppText variant="heading" role="heading">
        {t(`vault.sweep.types.${type}`)}
      </AppText>
      <AppText color="textSecondary">{formatNumber(count)}</AppText>
    </View>
  );
}

export default function SweepList({flags, selectedKeys, onToggle, onReveal}) {
  const rows = useMemo(() => buildRows(flags), [flags]);
  const renderRow = ({item: row}) =>
    row.kind === 'section' ? (
      <SectionHeader type={row.type} count={row.count} />
    ) : (
      <SweepRow
        flag={row.flag}
        isSelected={selectedKeys.has(row.key)}
        onToggle={onToggle}
        onReveal={onReveal}
      />
    );
  return (
    <View style={styles.list}>
      <FlashList
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        renderItem={renderRow}
        maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  section: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
