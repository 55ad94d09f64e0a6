import {useToday} from '../../components/useLocalTime';
import type {Device} from '../../domain/device';
import {toLocalDate, type LocalDate} from '../../domain/localDate';
import {formatDate} from '../../domain/periods';
import {selectActiveDevice} from '../../store/devicesSlice';
import {useAppSelector} from '../../store/hooks';
import type {ColorName} from '../../theme/colors';
import {useConnectionAppearance} from '../home/useConnectionAppearance';

export function useIsActiveDevice({id}: Device): boolean {
  return useAppSelector(state => selectActiveDevice(state)?.id === id);
}

/** The active device's connection state, or the date of another's last use. */
export function useDeviceStatus(device: Device): {
  label: string;
  color: ColorName;
} {
  const connection = useConnectionAppearance();
  const today = useToday();
  return useIsActiveDevice(device)
    ? connection
    : {label: formatLastUse(device, today), color: 'textSecondary'};
}

function formatLastUse({lastConnectedAt}: Device, today: LocalDate): string {
  if (!lastConnectedAt) {
    return 'Not used yet';
  }
  const date = toLocalDate(new Date(lastConnectedAt));
  return date === today
    ? 'Last used today'
    : `Last used on ${formatDate(date, today)}`;
}
