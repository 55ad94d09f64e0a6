import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {PadIllustration} from '../../components/PadIllustration';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {Device} from '../../domain/device';
import type {RootScreenProps} from '../../navigation/routes';
import {selectActiveDevice} from '../../store/devicesSlice';
import {useAppSelector} from '../../store/hooks';
import {selectSession} from '../../store/sessionSlice';
import {selectSettings} from '../../store/settingsSlice';
import type {RootState} from '../../store/store';
import {selectIsDeviceInUse} from '../session/statusSelectors';
import {listPanels, PANEL_LABELS, toPanel, type Panel} from './panels';
import {PetAdviceDialog} from './PetAdviceDialog';
import {PetPanel} from './PetPanel';
import {useDoubleTapGuard} from './useDoubleTapGuard';
import {useKeepAwake} from './useKeepAwake';
import {VibrationPanel} from './VibrationPanel';
import {WalkPanel} from './WalkPanel';

/** The controls of the active device. An active session decides which ones show. */
export function ControlScreen({
  route,
}: RootScreenProps<'Control'>): ReactElement {
  const device = useAppSelector(selectActiveDevice);
  return device ? (
    <DeviceControls
      key={device.id}
      device={device}
      initialPanel={route.params?.panel}
    />
  ) : (
    <NoDevice />
  );
}

interface DeviceControlsProps {
  device: Device;
  initialPanel?: Panel;
}

function DeviceControls({
  device,
  initialPanel = device.type === 'pad' ? 'manual' : 'vibration',
}: DeviceControlsProps): ReactElement {
  useKeepAwake();
  const sessionMode = useAppSelector(state => selectSession(state)?.mode);
  const [panel, setPanel] = useState(initialPanel);
  // The panel outlasts its session, so that Start after a pet walk is still capped.
  if (sessionMode && toPanel(sessionMode) !== panel) {
    setPanel(toPanel(sessionMode));
  }
  const isAdviceVisible = useAppSelector(selectIsAdviceDue) && panel === 'pet';
  const isStartDisabled = useDoubleTapGuard(!useIsFocused() || isAdviceVisible);
  const panels = listPanels(device);
  const modeChips = panels.length > 1 && (
    <SegmentedControl
      options={panels.map(value => ({value, label: PANEL_LABELS[value]}))}
      value={panel}
      onChange={setPanel}
      isDisabled={sessionMode !== undefined}
    />
  );
  const panelProps = {device, modeChips, isStartDisabled};
  switch (panel) {
    case 'pet':
      return (
        <>
          <PetPanel {...panelProps} />
          {isAdviceVisible && (
            <PetAdviceDialog onCancel={() => setPanel('manual')} />
          )}
        </>
      );
    case 'vibration':
      return <VibrationPanel {...panelProps} />;
    default:
      return <WalkPanel {...panelProps} mode={panel} />;
  }
}

/** The dialog covers Stop, so it waits until the device is stationary. */
function selectIsAdviceDue(state: RootState): boolean {
  return !selectSettings(state).hasSeenPetAdvice && !selectIsDeviceInUse(state);
}

function NoDevice(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title="Your device" />}>
      <EmptyState
        illustration={<PadIllustration width={180} />}
        title="No device yet"
        message="Switch on your pad or plate and keep your phone close by.">
        <Button
          label="Add a device"
          icon="plus"
          onPress={() => navigation.navigate('AddDevice')}
        />
      </EmptyState>
    </Screen>
  );
}
