import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

const NOTICE_KEYS = {
  waitingForModels: 'clean.home.burstsNeedModels',
  waitingForCharger: 'clean.home.burstsNeedCharger',
};

/** Why Bursts can be incomplete, or null: frames that moved much are matched by their embeddings. */
export function useBurstNotice() {
  const {t} = useTranslation();
  const key = useSelector(({indexing}) =>
    indexing.totalCount > 0 && indexing.contentCount === indexing.totalCount
      ? undefined
      : NOTICE_KEYS[indexing.phase],
  );
  return key ? t(key) : null;
}
