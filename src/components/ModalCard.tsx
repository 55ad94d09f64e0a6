import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, spacing} from '../theme/tokens';
import {useColors} from '../theme/useColors';

interface Props {
  /** Called by the back button and by a tap outside. Without it neither closes. */
  onDismiss?: () => void;
  children: ReactNode;
}

/**
 * A card over its own screen. It is unmounted while another screen is focused,
 * because Paper's modal captures the Android back button even when covered.
 */
export function ModalCard({onDismiss, children}: Props): ReactElement | null {
  const colors = useColors();
  const isFocused = useIsFocused();
  const {top, bottom} = useSafeAreaInsets();
  const [hostHeight, setHostHeight] = useState(useWindowDimensions().height);
  if (!isFocused) {
    return null;
  }
  // Not a percentage: on iOS, Paper applies `maxHeight` to an inner view whose
  // parent is only as tall as the content.
  const maxHeight = hostHeight - top - bottom - 2 * spacing.md;
  return (
    <Portal>
      <View
        onLayout={event => setHostHeight(event.nativeEvent.layout.height)}
        style={StyleSheet.absoluteFill}>
        <Modal
          visible
          dismissable={onDismiss !== undefined}
          onDismiss={onDismiss}
          overlayAccessibilityLabel="Close"
          contentContainerStyle={[
            styles.card,
            {maxHeight, backgroundColor: colors.surface},
          ]}>
          {children}
        </Modal>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  card: {marginHorizontal: spacing.screen, borderRadius: radius.lg},
});
