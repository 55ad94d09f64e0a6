import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormIntro} from '../../components/FormIntro';
import type {IconName} from '../../components/Icon';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {spacing} from '../../theme/tokens';
import type {Submission} from '../forms/useSubmission';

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
  return (
    <Screen header={<ScreenHeader />}>
      <FormIntro icon={icon} title={title} message={message} />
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
  card: {gap: spacing.lg, padding: spacing.screen},
});
