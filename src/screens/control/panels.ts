import type {ReactNode} from 'react';
import type {Device} from '../../domain/device';
import {
  isVibrationMode,
  type PadMode,
  type WorkoutMode,
} from '../../domain/workout';

/** One set of controls. The vibration modes share a panel. */
export type Panel = PadMode | 'vibration';

export interface PanelProps {
  device: Device;
  modeChips: ReactNode;
  /** Also disables Pause and Resume, and never Stop. */
  isStartDisabled: boolean;
}

export const PANEL_LABELS: Record<Panel, string> = {
  manual: 'Manual',
  auto: 'Auto',
  pet: 'Pet',
  vibration: 'Vibrate',
};

export function toPanel(mode: WorkoutMode): Panel {
  return isVibrationMode(mode) ? 'vibration' : mode;
}

export function listPanels({type, capabilities}: Device): Panel[] {
  const isSupported: Record<Panel, boolean> = {
    manual: type === 'pad',
    auto: capabilities.includes('auto'),
    pet: capabilities.includes('pet'),
    vibration: capabilities.some(isVibrationMode),
  };
  return (Object.keys(isSupported) as Panel[]).filter(
    panel => isSupported[panel],
  );
}
