import {useIsFocused, useNavigation} from '@react-navigation/native';
import {nanoid} from 'nanoid/non-secure';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import TrashSheet from '../components/TrashSheet';
import {useFormat} from './useFormat';
import {useServiceQuery} from './useServiceQuery';
import {useServices} from './useServices';
import {useToast} from './useToast';

const CANCELLED_RESULT = {
  status: 'cancelled',
  trashedAssetIds: [],
  bytes: 0,
  overQuotaAssetIds: [],
  skippedAssetIds: [],
};

function useResultToast() {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  const {showToast} = useToast();
  return ({trashedAssetIds, skippedAssetIds, bytes}) => {
    const isTrashed = trashedAssetIds.length > 0;
    const messages = [
      isTrashed &&
        t('clean.trash.done', {
          count: trashedAssetIds.length,
          size: formatBytes(bytes),
        }),
      skippedAssetIds.length > 0 &&
        t('clean.trash.skipped', {count: skippedAssetIds.length}),
    ];
    showToast(
      messages.filter(Boolean).join('\n') || t('clean.trash.cancelled'),
      isTrashed ? 'accent' : 'neutral',
    );
  };
}

/**
 * The app's confirmation, the system request and the quota offer.
 * `requestTrash(items, options)` takes objects with an `assetId` and the options
 * of `trash.trashItems`, and resolves to the last trash result when the sheet
 * closes. The caller renders `confirmationSheet`.
 */
export function useTrashFlow() {
  const {trash, platform} = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {showError} = useToast();
  const showResult = useResultToast();
  const [request, setRequest] = useState(null);
  const [isSending, setIsSending] = useState(false);
  const isSendingRef = useRef(false);

  // A purchase changes the plan, so the sheet returns from the Paywall with the whole selection.
  const planQuery = useServiceQuery(
    ['trashPlan', request?.planKey],
    () => trash.planTrash(request.assetIds),
    {enabled: request !== null, refreshOn: ['entitlementChanged']},
  );

  function requestTrash(items, options = {}) {
    return new Promise(resolve =>
      setRequest({
        planKey: nanoid(),
        assetIds: items.map(item => item.assetId),
        options,
        result: CANCELLED_RESULT,
        resolve,
      }),
    );
  }

  function closeSheet(result = request.result) {
    setRequest(null);
    request.resolve(result);
  }

  async function sendRequest() {
    if (isSendingRef.current) {
      return;
    }
    isSendingRef.current = true;
    setIsSending(true);
    try {
      const result = await trash.trashItems(request.assetIds, request.options);
      if (result.trashedAssetIds.length > 0) {
        platform.haptics.trigger('success');
      }
      if (result.status === 'partial' && result.overQuotaAssetIds.length > 0) {
        const assetIds = result.overQuotaAssetIds;
        setRequest({...request, planKey: nanoid(), assetIds, result});
      } else {
        showResult(result);
        closeSheet(result);
      }
    } catch (error) {
      showError(error);
      closeSheet();
    } finally {
      isSendingRef.current = false;
      setIsSending(false);
    }
  }

  const confirmationSheet = request && (
    <TrashSheet
      isVisible={isFocused}
      planQuery={planQuery}
      category={request.options.category}
      previousResult={request.result}
      isSending={isSending}
      onConfirm={sendRequest}
      onUpgrade={() => navigation.navigate('Paywall')}
      onClose={() => !isSending && closeSheet()}
    />
  );
  return {requestTrash, confirmationSheet};
}
