import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import StateView from '../../components/StateView';

/** The empty state of a review. `hasTrashed` adds how the space returns. */
export default function NothingLeft({hasTrashed}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <StateView
      icon={Check}
      title={t('clean.empty.title')}
      message={t(
        hasTrashed ? 'clean.history.spaceTitle' : 'clean.empty.message',
      )}>
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      {hasTrashed && (
        <Button
          variant="text"
          label={t('clean.history.title')}
          onPress={() => navigation.replace('RecentlyTrashed')}
        />
      )}
    </StateView>
  );
}
