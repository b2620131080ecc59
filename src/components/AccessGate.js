import Images from 'lucide-react-native/icons/images';
import {useTranslation} from 'react-i18next';
import {useLibraryAccess} from '../hooks/useLibraryAccess';
import Button from './Button';
import StateView from './StateView';

/** Renders `children` with full library access, and otherwise the explanation and the way to grant it. */
export default function AccessGate({children}) {
  const {t} = useTranslation();
  const {status, actionLabel, grantAccess} = useLibraryAccess();
  if (status === 'granted') {
    return children;
  }
  return (
    <StateView
      icon={Images}
      title={t(`access.${status}.title`)}
      message={t(`access.${status}.message`)}>
      <Button label={actionLabel} onPress={grantAccess} />
    </StateView>
  );
}
