import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {describeError} from '../utils/describeError';
import Button from './Button';
import StateView from './StateView';

export default function ErrorState({error, onRetry}) {
  const {t} = useTranslation();
  return (
    <StateView
      icon={TriangleAlert}
      tone="trash"
      title={t('errors.title')}
      message={describeError(error, t)}>
      {onRetry && <Button label={t('common.tryAgain')} onPress={onRetry} />}
    </StateView>
  );
}
