import {describeError} from '../../api/RequestError';
import {useAppDispatch} from '../../store/hooks';
import {showToast} from '../../store/toastSlice';

/** A rejection handler for a control that has no room for an inline error. */
export function useFailureToast(): (error: unknown) => void {
  const dispatch = useAppDispatch();
  return error => dispatch(showToast(describeError(error)));
}
