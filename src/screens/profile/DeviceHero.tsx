import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconBadge} from '../../components/IconBadge';
import {DEVICE_TYPE_APPEARANCE} from '../../components/modeAppearance';
import {PadIllustration} from '../../components/PadIllustration';
import {useTasks} from '../../contexts/RuntimeContext';
import type {Device} from '../../domain/device';
import {spacing} from '../../theme/tokens';
import {useAction} from '../forms/useAction';
import {useDeviceStatus, useIsActiveDevice} from './deviceState';

interface Props {
  device: Device;
  isLocked: boolean;
  onRename: () => void;
}

export function DeviceHero({device, isLocked, onRename}: Props): ReactElement {
  const {devices} = useTasks();
  const isActive = useIsActiveDevice(device);
  const status = useDeviceStatus(device);
  const activation = useAction(() => devices.switchDevice(device.id));
  return (
    <Card style={styles.card}>
      <View style={styles.illustration}>
        {device.type === 'pad' ? (
          <PadIllustration width={164} />
        ) : (
          <IconBadge
            icon={DEVICE_TYPE_APPEARANCE[device.type].icon}
            size={88}
          />
        )}
      </View>
      <View>
        <AppText isCentered variant="heading">
          {device.name}
        </AppText>
        <AppText isCentered variant="captionStrong" color={status.color}>
          {status.label}
        </AppText>
      </View>
      {activation.errorMessage ? (
        <Banner tone="error" message={activation.errorMessage} />
      ) : null}
      {!isActive && (
        <Button
          label="Use this device"
          isLoading={activation.isRunning}
          isDisabled={isLocked}
          onPress={activation.run}
        />
      )}
      <Button
        label="Rename"
        icon="pencil"
        variant="tonal"
        isDisabled={isLocked}
        onPress={onRename}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  illustration: {alignItems: 'center', paddingTop: spacing.sm},
});
