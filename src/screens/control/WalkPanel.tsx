import type {ReactElement, ReactNode} from 'react';
import {Banner} from '../../components/Banner';
import {useIsWindowShort} from '../../components/useIsWindowShort';
import {useTasks} from '../../contexts/RuntimeContext';
import type {Device} from '../../domain/device';
import {ControlLayout} from './ControlLayout';
import {InclineStepper} from './InclineStepper';
import {MotionControls} from './MotionControls';
import {PresetSpeeds} from './PresetSpeeds';
import {SpeedControl} from './SpeedControl';
import {WalkFigures} from './WalkFigures';

interface Props {
  device: Device;
  mode: 'manual' | 'auto';
  modeChips: ReactNode;
}

/** Each child reads the store itself, so a status does not re-render the panel. */
export function WalkPanel({device, mode, modeChips}: Props): ReactElement {
  const {workout} = useTasks();
  const isWindowShort = useIsWindowShort();
  const {capabilities} = device;
  const hasIncline = capabilities.includes('incline');
  return (
    <ControlLayout
      device={device}
      footer={<MotionControls onStart={() => workout.startWalk(mode)} />}>
      {modeChips}
      <SpeedControl device={device} mode={mode} />
      {mode === 'auto' ? (
        <Banner
          icon="shoe-print"
          message="Walk near the front of the belt to go faster, and near the back to slow down."
        />
      ) : (
        capabilities.includes('speed') && <PresetSpeeds device={device} />
      )}
      <WalkFigures isCompact={isWindowShort || hasIncline} />
      {hasIncline && <InclineStepper />}
    </ControlLayout>
  );
}
