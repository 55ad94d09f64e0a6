import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {radius, spacing} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {AppText} from './AppText';
import {Button} from './Button';

interface Props {
  title: string;
  message?: string;
  /** Called by the back button and by a tap outside. Without it neither closes. */
  onDismiss?: () => void;
  /** Fields and buttons, stacked. */
  children: ReactNode;
}

/** A modal card, shown for as long as it is rendered. */
export function Dialog({
  title,
  message,
  onDismiss,
  children,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Portal>
      <Modal
        visible
        dismissable={onDismiss !== undefined}
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Close"
        contentContainerStyle={[
          styles.card,
          {backgroundColor: colors.surface},
        ]}>
        <ScrollView
          role="dialog"
          aria-label={title}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {message ? <AppText color="textSecondary">{message}</AppText> : null}
          {children}
        </ScrollView>
      </Modal>
    </Portal>
  );
}

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown above the buttons: a field or an error. */
  children?: ReactNode;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
  ...text
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog {...text} onDismiss={isLoading ? undefined : onCancel}>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
        style={styles.confirm}
      />
      <Button
        label={cancelLabel}
        variant="tonal"
        isDisabled={isLoading}
        onPress={onCancel}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  card: {maxHeight: '92%', margin: spacing.xl, borderRadius: radius.lg},
  content: {gap: spacing.md, padding: spacing.xl},
  confirm: {marginTop: spacing.xs},
});
