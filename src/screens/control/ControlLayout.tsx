import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {selectConnectionState} from '../../store/devicesSlice';
import {useAppSelector} from '../../store/hooks';
import {selectSession} from '../../store/sessionSlice';
import {radius, spacing} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';
import {ConnectionNotice} from './ConnectionNotice';

const CONNECTION_APPEARANCE = {
  connected: {label: 'Connected', color: 'success'},
  connecting: {label: 'Connecting…', color: 'warning'},
  reconnecting: {label: 'Reconnecting…', color: 'warning'},
  disconnected: {label: 'Not connected', color: 'textSecondary'},
} as const;

interface Props {
  title: string;
  /** Holds Stop, and never scrolls. */
  footer: ReactNode;
  children: ReactNode;
}

/** The frame that the control panels share. */
export function ControlLayout({title, footer, children}: Props): ReactElement {
  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={<ConnectionLabel />} />}
      footer={footer}>
      <ConnectionNotice />
      {children}
    </Screen>
  );
}

function ConnectionLabel(): ReactElement {
  const colors = useColors();
  const connection = useAppSelector(state =>
    selectSession(state)?.isReconnecting
      ? 'reconnecting'
      : selectConnectionState(state),
  );
  const {label, color} = CONNECTION_APPEARANCE[connection];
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
