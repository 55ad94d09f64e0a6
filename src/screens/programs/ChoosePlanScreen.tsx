import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {canRunProgram} from '../../domain/workoutPlan';
import type {RootScreenProps} from '../../navigation/routes';
import {selectActiveDevice} from '../../store/devicesSlice';
import {useAppSelector} from '../../store/hooks';
import {selectChosenPlan} from '../../store/programsSlice';
import {spacing} from '../../theme/tokens';
import {ProgramList} from './ProgramList';
import {TargetPicker} from './TargetPicker';

const KIND_OPTIONS = [
  {value: 'program', label: 'Programs'},
  {value: 'target', label: 'Target'},
] as const;

/** Chooses what the next Start runs. It sends nothing to the device. */
export function ChoosePlanScreen({
  route,
}: RootScreenProps<'ChoosePlan'>): ReactElement {
  const device = useAppSelector(selectActiveDevice);
  const chosenPlan = useAppSelector(selectChosenPlan);
  const [kind, setKind] = useState(chosenPlan?.kind ?? 'program');
  if (!device || !canRunProgram(device, route.params.mode)) {
    return <TargetPicker header={<ScreenHeader title="Set a target" />} />;
  }
  const header = (
    <>
      <ScreenHeader title="Plan your walk" />
      <View style={styles.kinds}>
        <SegmentedControl
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
      </View>
    </>
  );
  return kind === 'program' ? (
    <ProgramList header={header} device={device} />
  ) : (
    <TargetPicker header={header} />
  );
}

const styles = StyleSheet.create({
  kinds: {paddingHorizontal: spacing.screen, paddingBottom: spacing.sm},
});
