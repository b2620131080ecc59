import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {toastSlice} from '../store/slices';
import {describeError} from '../utils/describeError';
import {ErrorCode} from '../utils/errors';

export function useToast() {
  const dispatch = useDispatch();
  const {t} = useTranslation();
  return useMemo(() => {
    const showToast = (message, tone = 'accent') =>
      dispatch(toastSlice.actions.set({message, tone}));
    return {
      showToast,
      showError: error =>
        error.code !== ErrorCode.CANCELLED &&
        showToast(describeError(error, t), 'danger'),
    };
  }, [dispatch, t]);
}
