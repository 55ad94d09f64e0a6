import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {sizes, spacing} from '../../theme/tokens';
import {StepButton, type StepDirection} from './StepButton';

interface Props {
  title: string;
  value: string;
  onStep: (direction: StepDirection) => void;
  isDisabled?: boolean;
  buttonSize?: number;
}

/** A titled value between a minus and a plus button. */
export function StepperCard({
  title,
  value,
  buttonSize = sizes.touchTarget,
  ...stepProps
}: Props): ReactElement {
  const noun = title.toLowerCase();
  const buttonProps = {
    ...stepProps,
    size: buttonSize,
    backgroundColor: 'surfaceVariant',
  } as const;
  return (
    <Card style={styles.card}>
      <AppText variant="section">{title}</AppText>
      <View style={styles.stepper}>
        <StepButton
          {...buttonProps}
          direction={-1}
          label={`Decrease ${noun}`}
        />
        <AppText isCentered variant="figure" style={styles.value}>
          {value}
        </AppText>
        <StepButton {...buttonProps} direction={1} label={`Increase ${noun}`} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  stepper: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  value: {minWidth: 68},
});
