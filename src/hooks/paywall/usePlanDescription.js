import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useFormat} from '../useFormat';

export function usePlanDescription() {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {isPro, product, expiresAt} = useSelector(state => state.entitlement);
  if (!isPro) {
    return t('plan.freeLimits');
  }
  const plan = t(`plan.${product}`);
  return expiresAt === null
    ? plan
    : t('plan.activeUntil', {plan, date: formatDate(expiresAt)});
}
