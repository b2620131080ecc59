import {useTranslation} from 'react-i18next';
import {useFormat} from '../useFormat';

/** Returns a formatter for texts such as "14 items · 62 MB". */
export function useCountAndSize() {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  return (count, bytes) =>
    t('clean.countAndSize', {
      items: t('common.items', {count}),
      size: formatBytes(bytes),
    });
}
