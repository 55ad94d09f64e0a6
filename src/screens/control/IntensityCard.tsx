import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {radius, sizes, spacing} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';
import {StepButton, type StepDirection} from './StepButton';

const MIN_BAR_HEIGHT = 12;
const BAR_HEIGHT_INCREMENT = 3;

interface Props {
  intensity: number;
  maxIntensity: number;
  onStep: (direction: StepDirection) => void;
}

export function IntensityCard({
  intensity,
  maxIntensity,
  onStep,
}: Props): ReactElement {
  const colors = useColors();
  const buttonProps = {
    onStep,
    size: sizes.touchTarget,
    backgroundColor: 'surfaceVariant',
  } as const;
  return (
    <Card style={styles.card}>
      <View
        accessible
        aria-label={`Intensity ${intensity} of ${maxIntensity}`}
        style={styles.row}>
        <AppText variant="section">Intensity</AppText>
        <AppText variant="figure">{intensity}</AppText>
      </View>
      <View style={styles.row}>
        <StepButton
          {...buttonProps}
          direction={-1}
          label="Decrease intensity"
        />
        <View aria-hidden style={styles.bars}>
          {Array.from({length: maxIntensity}, (_, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                {
                  height: MIN_BAR_HEIGHT + index * BAR_HEIGHT_INCREMENT,
                  backgroundColor:
                    index < intensity ? colors.primary : colors.divider,
                },
              ]}
            />
          ))}
        </View>
        <StepButton {...buttonProps} direction={1} label="Increase intensity" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingVertical: spacing.md},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  bars: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
  },
  bar: {flex: 1, borderRadius: radius.sm - 2},
});
