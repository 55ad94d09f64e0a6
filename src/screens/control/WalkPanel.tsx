import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {useIsWindowShort} from '../../components/useIsWindowShort';
import {useTasks} from '../../contexts/RuntimeContext';
import type {Device} from '../../domain/device';
import {canStartWalk} from '../../domain/session';
import type {PlanMode, WorkoutPlan} from '../../domain/workoutPlan';
import {useAppSelector} from '../../store/hooks';
import {selectChosenPlan} from '../../store/programsSlice';
import {selectSession} from '../../store/sessionSlice';
import {PlanChoice} from '../programs/PlanChoice';
import {ProgramProgress} from '../programs/ProgramProgress';
import {TargetProgress} from '../programs/TargetProgress';
import {ControlLayout} from './ControlLayout';
import {InclineStepper} from './InclineStepper';
import {MotionControls} from './MotionControls';
import type {PanelProps} from './panels';
import {PresetSpeeds} from './PresetSpeeds';
import {SpeedControl} from './SpeedControl';
import {SpeedHint} from './SpeedHint';
import {WalkFigures} from './WalkFigures';

interface Props extends PanelProps {
  mode: PlanMode;
}

/** The session's plan or, before a session, the chosen one if `mode` can run it. */
function usePlan(device: Device, mode: PlanMode): WorkoutPlan | undefined {
  return useAppSelector(state => {
    const session = selectSession(state);
    if (session) {
      return session.plan;
    }
    const chosenPlan = selectChosenPlan(state);
    return canStartWalk(device, mode, chosenPlan) ? chosenPlan : undefined;
  });
}

/** Each child reads the store itself, so a status does not re-render the panel. */
export function WalkPanel({
  device,
  mode,
  modeChips,
  isStartDisabled,
}: Props): ReactElement {
  const {workout} = useTasks();
  const isWindowShort = useIsWindowShort();
  const isIdle = useAppSelector(state => selectSession(state) === null);
  const plan = usePlan(device, mode);
  const runningPlan = isIdle ? undefined : plan;
  // A walk that only the remote can start takes no plan.
  const canChoosePlan =
    mode === 'auto' || device.capabilities.includes('speed');
  const hasIncline = device.capabilities.includes('incline');
  return (
    <ControlLayout
      device={device}
      footer={
        <MotionControls
          isStartDisabled={isStartDisabled}
          onStart={() => workout.startWalk(mode, plan)}
        />
      }>
      {/* The chips are disabled during a session, and the progress needs their room. */}
      {!runningPlan && modeChips}
      <SpeedControl device={device} mode={mode} />
      {plan?.kind === 'program' ? (
        <SpeedHint />
      ) : (
        <SpeedAid device={device} mode={mode} />
      )}
      {isIdle && (canChoosePlan || plan) && (
        <PlanChoice device={device} mode={mode} plan={plan} />
      )}
      {runningPlan?.kind === 'program' && (
        <ProgramProgress program={runningPlan.program} device={device} />
      )}
      {runningPlan?.kind === 'target' && (
        <TargetProgress target={runningPlan.target} />
      )}
      <WalkFigures
        isCompact={isWindowShort || hasIncline || isIdle || !!plan}
      />
      {hasIncline && !isIdle && <InclineStepper />}
    </ControlLayout>
  );
}

/** The presets or, without speed control, how to change the speed. */
function SpeedAid({
  device,
  mode,
}: Pick<Props, 'device' | 'mode'>): ReactElement {
  if (mode === 'auto') {
    return (
      <Banner
        icon="shoe-print"
        message="Walk near the front of the belt to go faster, and near the back to slow down."
      />
    );
  }
  return device.capabilities.includes('speed') ? (
    <PresetSpeeds device={device} />
  ) : (
    <Banner
      icon="remote"
      message="Use the remote to start this pad and to change its speed."
    />
  );
}
