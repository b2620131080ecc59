import {sumBy} from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Crown from 'lucide-react-native/icons/crown';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useFormat} from '../hooks/useFormat';
import {useServices} from '../hooks/useServices';
import {GROUP_KINDS} from '../services/cleanup/categories';
import {getLocalBytes} from '../services/cleanup/quota';
import {colors, spacing} from '../styles/theme';
import {describeError} from '../utils/describeError';
import AppText from './AppText';
import Banner from './Banner';
import Button from './Button';
import PreviewStrip from './PreviewStrip';
import Sheet from './Sheet';

function useRemainderText({overQuotaItems}) {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  return t('clean.quota.remainder', {
    count: overQuotaItems.length,
    size: formatBytes(sumBy(overQuotaItems, getLocalBytes)),
  });
}

function Heading({children}) {
  return (
    <AppText variant="subtitle" role="heading">
      {children}
    </AppText>
  );
}

function Confirmation({plan, category, onUpgrade}) {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  const {os, gallery} = useServices().platform;
  const remainderText = useRemainderText(plan);
  const count = plan.allowedItems.length;
  const batchCount = Math.ceil(count / gallery.maxTrashBatchSize);
  const sentences = [
    t('clean.trash.message', {count, size: formatBytes(plan.bytes)}),
    GROUP_KINDS[category] && t('clean.trash.keepersStay'),
    os === 'ios' && t('clean.trash.allDevices'),
    batchCount > 1 && t('clean.trash.batches', {count: batchCount}),
  ];
  return (
    <>
      <Heading>{t('clean.trash.title', {count})}</Heading>
      <PreviewStrip items={plan.allowedItems} totalCount={count} />
      <AppText color="textSecondary">
        {sentences.filter(Boolean).join(' ')}
      </AppText>
      {plan.overQuotaItems.length > 0 && (
        <Banner
          icon={Crown}
          tone="pro"
          message={remainderText}
          actionLabel={t('clean.quota.upgrade')}
          onAction={onUpgrade}
        />
      )}
    </>
  );
}

function QuotaOffer({plan, previousResult}) {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  const trashedCount = previousResult.trashedAssetIds.length;
  const sentences = [
    useRemainderText(plan),
    plan.remainingBytes > 0 &&
      t('clean.quota.remaining', {size: formatBytes(plan.remainingBytes)}),
    t('clean.quota.offer'),
  ];
  return (
    <>
      <Heading>{t('clean.quota.limitTitle')}</Heading>
      {trashedCount > 0 && (
        <Banner
          icon={CircleCheck}
          tone="accent"
          message={t('clean.trash.done', {
            count: trashedCount,
            size: formatBytes(previousResult.bytes),
          })}
        />
      )}
      <AppText color="textSecondary">
        {sentences.filter(Boolean).join(' ')}
      </AppText>
    </>
  );
}

/** The sheet of `useTrashFlow`: the confirmation, or the Pro offer when nothing fits the free quota. */
export default function TrashSheet({
  isVisible,
  planQuery,
  category,
  previousResult,
  isSending,
  onConfirm,
  onUpgrade,
  onClose,
}) {
  const {t} = useTranslation();
  const {data: plan, error} = planQuery;
  const canTrash = plan?.allowedItems.length > 0;
  const isOverQuota = !canTrash && plan?.overQuotaItems.length > 0;

  function renderContent() {
    if (canTrash) {
      return (
        <Confirmation
          plan={plan}
          category={category}
          onUpgrade={() => !isSending && onUpgrade()}
        />
      );
    }
    if (isOverQuota) {
      return <QuotaOffer plan={plan} previousResult={previousResult} />;
    }
    if (planQuery.isPending) {
      return (
        <View style={styles.loading}>
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.accent}
          />
        </View>
      );
    }
    return (
      <AppText>
        {error ? describeError(error, t) : t('clean.trash.undeletable')}
      </AppText>
    );
  }

  const footer = (
    <>
      {canTrash && (
        <Button
          variant="trash"
          testID="confirm-trash"
          label={t('clean.trash.confirm')}
          isLoading={isSending}
          onPress={onConfirm}
        />
      )}
      {isOverQuota && (
        <Button
          variant="pro"
          icon={Crown}
          label={t('common.getPro')}
          onPress={onUpgrade}
        />
      )}
      <Button
        variant="secondary"
        label={t(isOverQuota ? 'common.notNow' : 'common.cancel')}
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet isVisible={isVisible} onClose={onClose} footer={footer}>
      {renderContent()}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  loading: {paddingVertical: spacing.xxl * 3},
});
