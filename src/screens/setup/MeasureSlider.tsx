import Slider from '@react-native-community/slider';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {
  formatMeasureNumber,
  toDisplayValue,
  toStoredValue,
  type Measure,
  type MeasureUnit,
} from '../../domain/measures';
import {sizes, spacing} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';

/** The usual values, which keep a drag precise. The buttons reach the full range. */
const SLIDER_RANGES: Record<
  MeasureUnit,
  {min: number; max: number; step: number}
> = {
  kg: {min: 35, max: 180, step: 1},
  lb: {min: 80, max: 400, step: 1},
  cm: {min: 40, max: 110, step: 1},
  in: {min: 16, max: 44, step: 0.5},
  steps: {min: 1000, max: 20000, step: 500},
  min: {min: 10, max: 180, step: 5},
};

interface Props {
  measure: Measure;
  storedValue: number;
  onChange: (storedValue: number) => void;
}

export function MeasureSlider({
  measure,
  storedValue,
  onChange,
}: Props): ReactElement {
  const colors = useColors();
  const {min, max, step} = SLIDER_RANGES[measure.unit];
  const value = toDisplayValue(storedValue, measure);
  const setValue = (next: number): void =>
    onChange(toStoredValue(next, measure));
  const name = measure.label.toLowerCase();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon="minus"
          label={`Decrease ${name}`}
          backgroundColor="surfaceVariant"
          onPress={() => setValue((Math.ceil(value / step) - 1) * step)}
        />
        <View accessible aria-live="polite" style={styles.figure}>
          <AppText variant="figureLarge">
            {formatMeasureNumber(storedValue, measure)}
          </AppText>
          <AppText variant="captionStrong" color="textSecondary">
            {measure.unit}
          </AppText>
        </View>
        <IconButton
          icon="plus"
          label={`Increase ${name}`}
          backgroundColor="surfaceVariant"
          onPress={() => setValue((Math.floor(value / step) + 1) * step)}
        />
      </View>
      <Slider
        accessibilityLabel={measure.label}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.segmentTrack}
        thumbTintColor={colors.primary}
        onValueChange={setValue}
        style={styles.slider}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center'},
  figure: {flex: 1, alignItems: 'center'},
  slider: {height: sizes.touchTarget},
});
