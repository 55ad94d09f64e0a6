import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import type {Device} from '../../domain/device';
import {
  canRunProgram,
  type PlanMode,
  type WorkoutPlan,
} from '../../domain/workoutPlan';
import {selectUnits} from '../../store/accountSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {choosePlan} from '../../store/programsSlice';
import {selectMotion} from '../../store/sessionSlice';
import {spacing} from '../../theme/tokens';
import {describeTarget} from './planText';
import {ProgramCard} from './ProgramCard';

interface Props {
  device: Device;
  mode: PlanMode;
  /** What Start will run. */
  plan?: WorkoutPlan;
}

/** Shows the chosen plan before a walk, and opens the chooser while the belt is stationary. */
export function PlanChoice({device, mode, plan}: Props): ReactElement | null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const isStationary = useAppSelector(selectMotion) === 'stationary';
  const openChooser = isStationary
    ? () => navigation.navigate('ChoosePlan', {mode})
    : undefined;
  if (!plan) {
    return openChooser ? (
      <ChooserRow
        hasPrograms={canRunProgram(device, mode)}
        onPress={openChooser}
      />
    ) : null;
  }
  const removeAction = {
    icon: 'close',
    label: `Remove ${plan.kind}`,
    onPress: () => dispatch(choosePlan(null)),
  } as const;
  return plan.kind === 'program' ? (
    <ProgramCard
      program={plan.program}
      device={device}
      onPress={openChooser}
      action={removeAction}
    />
  ) : (
    <Card style={styles.target}>
      <View style={styles.targetRow}>
        <ListRow
          icon="flag-checkered"
          title={`Target: ${describeTarget(plan.target, units)}`}
          subtitle="The belt stops when you reach it"
          trailing={null}
          onPress={openChooser}
        />
      </View>
      <IconButton {...removeAction} color="textSecondary" />
    </Card>
  );
}

interface ChooserRowProps {
  hasPrograms: boolean;
  onPress: () => void;
}

function ChooserRow({hasPrograms, onPress}: ChooserRowProps): ReactElement {
  return (
    <ListGroup>
      {hasPrograms ? (
        <ListRow
          icon="chart-timeline-variant"
          title="Plan your walk"
          subtitle="Follow a program or set a target"
          onPress={onPress}
        />
      ) : (
        <ListRow
          icon="flag-checkered"
          title="Set a target"
          subtitle="Time, distance or steps"
          onPress={onPress}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    paddingRight: spacing.xs,
  },
  targetRow: {flex: 1},
});
