import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../theme/tokens';
import {AppText} from './AppText';
import {Button} from './Button';
import {FormScrollView} from './FormScrollView';
import {ModalCard} from './ModalCard';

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
  return (
    <ModalCard onDismiss={onDismiss}>
      <FormScrollView
        role="dialog"
        aria-label={title}
        contentContainerStyle={styles.content}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {message ? <AppText color="textSecondary">{message}</AppText> : null}
        {children}
      </FormScrollView>
    </ModalCard>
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
  content: {gap: spacing.md, padding: spacing.xl},
  confirm: {marginTop: spacing.xs},
});
