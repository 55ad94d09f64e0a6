import {useEffect, useState, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useServices, useTasks} from '../../contexts/RuntimeContext';
import type {DiscoveredDevice} from '../../devices/DeviceConnector';
import type {RootScreenProps} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsSessionActive} from '../../store/sessionSlice';
import {showToast} from '../../store/toastSlice';
import {FoundDeviceList} from './FoundDeviceList';
import {PairingHelpDialog} from './PairingHelpDialog';
import {ScanStatus} from './ScanStatus';

export function AddDeviceScreen({
  navigation,
}: RootScreenProps<'AddDevice'>): ReactElement {
  const {devices} = useTasks();
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const isSessionActive = useAppSelector(selectIsSessionActive);
  const [isHelpVisible, setIsHelpVisible] = useState(false);

  useEffect(() => {
    void devices.startScan();
    return () => devices.cancelScan();
  }, [devices]);

  async function pairDevice(found: DiscoveredDevice): Promise<void> {
    const device = await devices.pair(found);
    if (!device) {
      return;
    }
    haptics.success();
    dispatch(showToast(`${device.name} is ready to use.`));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<ScreenHeader title="Add a device" />}
      footer={
        <Button
          label="Can’t see your device?"
          variant="text"
          onPress={() => setIsHelpVisible(true)}
        />
      }>
      {isSessionActive && (
        <Banner message="Finish your workout before you connect another device." />
      )}
      <ScanStatus onPair={pairDevice} />
      <FoundDeviceList onPair={isSessionActive ? undefined : pairDevice} />
      {isHelpVisible && (
        <PairingHelpDialog onClose={() => setIsHelpVisible(false)} />
      )}
    </Screen>
  );
}
