import {useIsFocused} from '@react-navigation/native';
import {useServiceQuery} from '../useServiceQuery';
import {useServices} from '../useServices';

/** The data of the Clean tab. It starts from the stored totals and reloads only while the tab has focus. */
export function useCleanHome() {
  const {cleanup, trash} = useServices();
  const options = {enabled: useIsFocused(), refreshOn: ['cleanupChanged']};
  const quotaQuery = useServiceQuery(['quota'], trash.getQuota, options);
  const previewsQuery = useServiceQuery(
    ['cleanupPreviews'],
    cleanup.getPreviews,
    options,
  );
  const summaryQuery = useServiceQuery(['cleanupSummary'], cleanup.getSummary, {
    ...options,
    placeholderData: () => cleanup.getStoredSummary() ?? undefined,
  });
  return {summaryQuery, previews: previewsQuery.data, quota: quotaQuery.data};
}
