import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconBadge} from '../../components/IconBadge';
import {DEVICE_TYPE_APPEARANCE} from '../../components/modeAppearance';
import type {Device} from '../../domain/device';
import {spacing} from '../../theme/tokens';
import {useConnectionAppearance} from './useConnectionAppearance';

interface Props {
  device: Device;
  /** The button that opens the controls. */
  children: ReactNode;
}

export function ActiveDeviceRow({device, children}: Props): ReactElement {
  const {icon, label} = DEVICE_TYPE_APPEARANCE[device.type];
  const connection = useConnectionAppearance();
  return (
    <View style={styles.row}>
      <IconBadge icon={icon} />
      <View accessible style={styles.titles}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {device.name}
        </AppText>
        <View style={styles.status}>
          <AppText variant="caption" color="textSecondary" style={styles.label}>
            {label}
          </AppText>
          <AppText
            variant="captionStrong"
            color={connection.color}
            style={styles.label}>
            {connection.label}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  titles: {flex: 1},
  status: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  label: {flexShrink: 1},
});
