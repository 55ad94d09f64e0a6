import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {sizes, spacing} from '../../theme/tokens';
import type {Submission} from './useAuthForm';

/** A shorter window needs the icon's space for the fields and the keyboard. */
const MIN_HEIGHT_FOR_ICON = 720;

interface Props {
  icon: IconName;
  title: string;
  message: string;
  submitLabel: string;
  submission: Submission;
  /** The fields. */
  children: ReactNode;
  /** Shown below the card. */
  links?: ReactNode;
}

/** The layout of every sign-in screen. It scrolls above an open keyboard. */
export function AuthForm({
  icon,
  title,
  message,
  submitLabel,
  submission: {submit, isSubmitting, isBlocked, errorMessage},
  children,
  links,
}: Props): ReactElement {
  const {height} = useWindowDimensions();
  return (
    <Screen header={<ScreenHeader />}>
      <View style={styles.intro}>
        {height >= MIN_HEIGHT_FOR_ICON && (
          <View style={styles.icon}>
            <IconBadge
              icon={icon}
              size={sizes.beltControl}
              color="onPrimary"
              backgroundColor="primary"
            />
          </View>
        )}
        <AppText isCentered role="heading" variant="title">
          {title}
        </AppText>
        <AppText isCentered color="textSecondary">
          {message}
        </AppText>
      </View>
      <Card style={styles.card}>
        {children}
        {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
        {isBlocked && (
          <Banner message="Finish your workout first, then come back here." />
        )}
        <Button
          label={submitLabel}
          isLoading={isSubmitting}
          isDisabled={isBlocked}
          onPress={submit}
        />
      </Card>
      <View>{links}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: {gap: spacing.xs, paddingBottom: spacing.sm},
  icon: {alignItems: 'center', paddingBottom: spacing.md},
  card: {gap: spacing.lg, padding: spacing.screen},
});
