import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAnnouncement} from '../components/useAnnouncement';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {dismissToast, selectCurrentToast} from '../store/toastSlice';
import {radius, sizes, spacing} from '../theme/tokens';

const MIN_DURATION_MS = 3000;
const READING_MS_PER_CHARACTER = 60;
/** With larger text, a long toast at the top reaches Stop on a small phone. */
const MAX_FONT_SCALE = 1.5;

interface Props {
  /** `top` is for screens whose footer holds Stop. `bottom` clears the tab bar. */
  position: 'top' | 'bottom';
}

/** Shows one toast at a time. */
export function ToastHost({position}: Props): ReactElement | null {
  const toast = useAppSelector(selectCurrentToast);
  const dispatch = useAppDispatch();
  const {top} = useSafeAreaInsets();
  useAnnouncement(toast?.message);
  if (!toast) {
    return null;
  }
  const dismiss = (): void => {
    dispatch(dismissToast(toast.id));
  };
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
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      wrapperStyle={position === 'top' ? [styles.top, {top}] : styles.bottom}
      style={styles.toast}>
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  top: {bottom: 'auto'},
  bottom: {bottom: sizes.beltControl + spacing.lg},
  toast: {marginHorizontal: spacing.screen, borderRadius: radius.button},
});
