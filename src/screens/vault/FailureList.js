import {groupBy} from 'es-toolkit';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import {describeVaultError} from './describeVaultError';

const MAX_NAME_COUNT = 3;

/** One notice per cause, with the count and the first file names that it affected. */
export default function FailureList({failures}) {
  const {t} = useTranslation();
  return Object.entries(groupBy(failures, failure => failure.code)).map(
    ([code, group]) => {
      const fileNames = group
        .map(failure => failure.fileName)
        .filter(Boolean)
        .slice(0, MAX_NAME_COUNT);
      return (
        <Banner
          key={code}
          icon={CircleAlert}
          tone="trash"
          message={describeVaultError({code}, t)}>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={MAX_NAME_COUNT + 1}>
            {[t('common.items', {count: group.length}), ...fileNames].join(
              '\n',
            )}
          </AppText>
        </Banner>
      );
    },
  );
}
