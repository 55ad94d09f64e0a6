import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import type {Device} from '../../domain/device';
import {radius, spacing} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';
import {useConnectionAppearance} from '../home/useConnectionAppearance';
import {ConnectionNotice} from './ConnectionNotice';

interface Props {
  device: Device;
  title?: string;
  /** Holds Stop, and never scrolls. */
  footer: ReactNode;
  children: ReactNode;
}

/** The frame that the control panels share. */
export function ControlLayout({
  device,
  title = device.name,
  footer,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={<ConnectionLabel />}
          action={
            <IconButton
              icon="information-outline"
              label="Diagnostics"
              onPress={() =>
                navigation.navigate('Diagnostics', {deviceId: device.id})
              }
            />
          }
        />
      }
      footer={footer}>
      <ConnectionNotice />
      {children}
    </Screen>
  );
}

function ConnectionLabel(): ReactElement {
  const colors = useColors();
  const {label, color} = useConnectionAppearance();
  return (
    <View style={styles.connection}>
      <View style={[styles.dot, {backgroundColor: colors[color]}]} />
      <AppText aria-live="polite" variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  connection: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  dot: {width: spacing.sm, height: spacing.sm, borderRadius: radius.full},
});
