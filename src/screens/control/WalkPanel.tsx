import type {ReactElement, ReactNode} from 'react';
import {Banner} from '../../components/Banner';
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
  const {capabilities} = device;
  return (
    <ControlLayout
      title={device.name}
      footer={<MotionControls onStart={() => workout.startWalk(mode)} />}>
      {modeChips}
      <SpeedControl device={device} mode={mode} />
      {mode === 'auto' ? (
        <Banner
          icon="shoe-print"
          message="The pad sets the speed. Walk near the front to go faster, and near the back to slow down."
        />
      ) : (
        capabilities.includes('speed') && <PresetSpeeds device={device} />
      )}
      <WalkFigures />
      {capabilities.includes('incline') && <InclineStepper />}
    </ControlLayout>
  );
}
