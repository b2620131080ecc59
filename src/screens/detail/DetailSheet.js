import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanText from 'lucide-react-native/icons/scan-text';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import {useFormat} from '../../hooks/useFormat';
import {useServiceQuery} from '../../hooks/useServiceQuery';
import {useServices} from '../../hooks/useServices';
import {colors, radii, spacing} from '../../styles/theme';
import {isolateLeftToRight} from '../../utils/isolateLeftToRight';

function LocationRow({item}) {
  const {t, i18n} = useTranslation();
  const {data: location, isPending} = useServiceQuery(
    ['location', item.assetId],
    ({platform}) => platform.gallery.getLocation(item.assetId),
  );
  if (!location) {
    return (
      <ListRow
        icon={MapPin}
        tone="neutral"
        title={t(isPending ? 'common.loading' : 'detail.noLocation')}
      />
    );
  }
  const formatDegrees = value =>
    new Intl.NumberFormat(i18n.language, {maximumFractionDigits: 4}).format(
      Math.abs(value),
    );
  const latitude = t(location.lat >= 0 ? 'detail.north' : 'detail.south', {
    degrees: formatDegrees(location.lat),
  });
  const longitude = t(location.lon >= 0 ? 'detail.east' : 'detail.west', {
    degrees: formatDegrees(location.lon),
  });
  return <ListRow icon={MapPin} title={`${latitude} · ${longitude}`} />;
}

function TextSection({item}) {
  const {t} = useTranslation();
  const {clipboard} = useServices().platform;
  const {data} = useServiceQuery(
    ['photoText', item.mediaId],
    async ({text, indexing}) => ({
      text: await text.getText(item.mediaId),
      state: await indexing.getIndexedState(item.mediaId, 'text'),
    }),
    {refreshOn: ['indexChanged']},
  );
  const copy = useMutation({mutationFn: () => clipboard.setText(data.text)});

  if (!data?.text) {
    return (
      data && (
        <ListRow
          icon={ScanText}
          tone="neutral"
          title={t(
            data.state === 'pending' ? 'detail.textPending' : 'detail.noText',
          )}
        />
      )
    );
  }
  return (
    <>
      <ListRow icon={ScanText} title={t('search.modes.text')}>
        <Button
          variant="secondary"
          isCompact
          icon={copy.isSuccess ? Check : Copy}
          label={t(copy.isSuccess ? 'detail.copied' : 'detail.copy')}
          onPress={copy.mutate}
        />
      </ListRow>
      <AppText selectable style={styles.text}>
        {data.text}
      </AppText>
    </>
  );
}

export default function DetailSheet({item, isVisible, onClose}) {
  const {t} = useTranslation();
  const {formatBytes, formatClockTime, formatDate, formatWeekday} = useFormat();
  const sizeParts = [
    item.isCloudOnly ? t('media.inCloud') : formatBytes(item.bytes),
    item.width > 0 && isolateLeftToRight(`${item.width} × ${item.height}`),
  ];
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('detail.details')}
      footer={
        <Button
          variant="secondary"
          label={t('common.done')}
          onPress={onClose}
        />
      }>
      <View>
        <ListRow
          icon={Calendar}
          title={formatDate(item.takenAt)}
          description={`${formatWeekday(item.takenAt)} · ${formatClockTime(item.takenAt)}`}
        />
        <LocationRow item={item} />
        <ListRow
          icon={HardDrive}
          title={sizeParts.filter(Boolean).join(' · ')}
          description={item.fileName}
        />
        {item.type === 'photo' && <TextSection item={item} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: {
    writingDirection: 'auto',
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
});
