import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/tokens';
import {AppText} from './AppText';
import {Button} from './Button';
import {Card} from './Card';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';

interface Props {
  icon?: IconName;
  /** Shown in place of `icon`. */
  illustration?: ReactNode;
  title: string;
  message: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

/** A card that explains why there is no content, and what to do next. */
export function EmptyState({
  icon,
  illustration = icon && <IconBadge icon={icon} size={72} />,
  title,
  message,
  children,
}: Props): ReactElement {
  return (
    <Card style={styles.card}>
      {illustration ? (
        <View style={styles.illustration}>{illustration}</View>
      ) : null}
      <View style={styles.text}>
        <AppText isCentered role="heading" variant="section">
          {title}
        </AppText>
        <AppText isCentered color="textSecondary">
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({onRetry, ...text}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      {...text}
      illustration={
        <IconBadge
          icon="alert-circle-outline"
          size={72}
          color="error"
          backgroundColor="errorSurface"
        />
      }>
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, paddingVertical: spacing.screen},
  illustration: {alignItems: 'center'},
  text: {
    gap: spacing.xs,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
