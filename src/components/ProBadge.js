import {useTranslation} from 'react-i18next';
import Badge from './Badge';

export default function ProBadge({style}) {
  const {t} = useTranslation();
  return <Badge label={t('common.pro')} tone="pro" style={style} />;
}
