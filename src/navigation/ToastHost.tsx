import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {dismissToast, selectCurrentToast} from '../store/toastSlice';
import {radius, sizes, spacing} from '../theme/tokens';

const MIN_DURATION_MS = 3000;
const READING_MS_PER_CHARACTER = 60;

/** Shows one toast at a time, above the tab bar and above Stop. */
export function ToastHost(): ReactElement | null {
  const toast = useAppSelector(selectCurrentToast);
  const dispatch = useAppDispatch();
  if (!toast) {
    return null;
  }
  const dismiss = (): void => void dispatch(dismissToast(toast.id));
  return (
    <Snackbar
      key={toast.id}
      visible
      duration={
        MIN_DURATION_MS + toast.message.length * READING_MS_PER_CHARACTER
      }
      onDismiss={dismiss}
      onIconPress={dismiss}
      iconAccessibilityLabel="Dismiss"
      wrapperStyle={styles.wrapper}
      style={styles.toast}>
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: {bottom: sizes.beltControl + spacing.lg},
  toast: {marginHorizontal: spacing.screen, borderRadius: radius.button},
});
