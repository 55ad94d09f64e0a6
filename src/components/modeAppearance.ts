import type {DeviceType} from '../domain/device';
import type {WorkoutMode} from '../domain/workout';
import type {IconName} from './Icon';

interface Appearance {
  label: string;
  icon: IconName;
}

export const MODE_APPEARANCE: Record<WorkoutMode, Appearance> = {
  manual: {label: 'Walk', icon: 'walk'},
  auto: {label: 'Auto walk', icon: 'walk'},
  pet: {label: 'Pet walk', icon: 'paw'},
  flow: {label: 'Flow', icon: 'waves'},
  tone: {label: 'Tone', icon: 'dumbbell'},
  beat: {label: 'Beat', icon: 'heart-pulse'},
  burn: {label: 'Burn', icon: 'fire'},
};

export const DEVICE_TYPE_APPEARANCE: Record<DeviceType, Appearance> = {
  pad: {label: 'Walking pad', icon: 'walk'},
  vibration: {label: 'Vibration plate', icon: 'square-wave'},
};
