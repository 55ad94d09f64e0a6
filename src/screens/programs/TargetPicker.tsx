import {StackActions, useNavigation} from '@react-navigation/native';
import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconChoices} from '../../components/IconChoices';
import {Screen} from '../../components/Screen';
import {Touchable} from '../../components/Touchable';
import type {TargetMetric} from '../../domain/workoutPlan';
import {selectUnits} from '../../store/accountSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {choosePlan, selectChosenPlan} from '../../store/programsSlice';
import {radius, sizes, spacing} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';
import {StepButton, type StepDirection} from '../control/StepButton';
import {
  fitAmount,
  getTargetScales,
  toTarget,
  type TargetScale,
} from './targetScales';

const METRICS: TargetMetric[] = ['durationSec', 'distanceM', 'steps'];
const amountFormat = new Intl.NumberFormat('en-GB');

export function TargetPicker({header}: {header: ReactNode}): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const scales = getTargetScales(useAppSelector(selectUnits));
  const plan = useAppSelector(selectChosenPlan);
  const chosen = plan?.kind === 'target' ? plan.target : undefined;
  const [metric, setMetric] = useState(chosen?.metric ?? 'durationSec');
  const [amounts, setAmounts] = useState<Partial<Record<TargetMetric, number>>>(
    chosen
      ? {[chosen.metric]: chosen.value / scales[chosen.metric].unitValue}
      : {},
  );
  const scale = scales[metric];
  const amount = fitAmount(amounts[metric] ?? scale.defaultAmount, scale);

  function chooseTarget(): void {
    const target = toTarget(metric, amount, scale);
    dispatch(choosePlan({kind: 'target', target}));
    navigation.dispatch(StackActions.popTo('Control'));
  }

  return (
    <Screen header={header}>
      <IconChoices
        label="Kind of target"
        choices={METRICS.map(value => ({value, ...scales[value]}))}
        value={metric}
        onChange={setMetric}
      />
      <AmountCard
        amount={amount}
        scale={scale}
        onChange={value => setAmounts({...amounts, [metric]: value})}
      />
      {/* In the footer, the second tap of a double tap would land on Control's Start. */}
      <Button label="Set target" onPress={chooseTarget} />
      <AppText isCentered variant="caption" color="textSecondary">
        The belt slows to a stop when you reach your target.
      </AppText>
    </Screen>
  );
}

interface AmountProps {
  amount: number;
  scale: TargetScale;
  onChange: (amount: number) => void;
}

function AmountCard({amount, scale, onChange}: AmountProps): ReactElement {
  const text =
    scale.increment < 1 ? amount.toFixed(1) : amountFormat.format(amount);
  const buttonProps = {
    size: sizes.button,
    backgroundColor: 'surfaceVariant',
    onStep: (direction: StepDirection) =>
      onChange(amount + direction * scale.increment),
  } as const;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <StepButton {...buttonProps} direction={-1} label="Decrease target" />
        <View
          accessible
          aria-label={`${text} ${scale.unit}`}
          aria-live="polite"
          style={styles.amount}>
          <AppText variant="figureLarge">{text}</AppText>
          <AppText color="textSecondary">{scale.unit}</AppText>
        </View>
        <StepButton {...buttonProps} direction={1} label="Increase target" />
      </View>
      <AmountPresets amount={amount} scale={scale} onChange={onChange} />
    </Card>
  );
}

function AmountPresets({amount, scale, onChange}: AmountProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {scale.presets.map(preset => {
        const isSelected = preset === amount;
        const fill = isSelected ? colors.primary : colors.surfaceVariant;
        return (
          <Touchable
            key={preset}
            aria-label={`Preset ${amountFormat.format(preset)} ${scale.unit}`}
            aria-selected={isSelected}
            onPress={() => onChange(preset)}
            style={[styles.preset, {backgroundColor: fill}]}>
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'onPrimary' : 'primary'}
              numberOfLines={1}
              adjustsFontSizeToFit>
              {amountFormat.format(preset)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.screen, paddingTop: spacing.xl},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  amount: {flex: 1, alignItems: 'center'},
  preset: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radius.full,
  },
});
