import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../theme/useColors';

/** One level for each bar. `minRssi` is in dBm. */
const LEVELS = [
  {minRssi: -Infinity, label: 'Weak signal'},
  {minRssi: -80, label: 'Fair signal'},
  {minRssi: -70, label: 'Good signal'},
  {minRssi: -60, label: 'Strong signal'},
];

export function SignalBars({rssi}: {rssi: number}): ReactElement {
  const colors = useColors();
  const label = LEVELS.filter(level => rssi >= level.minRssi).pop()?.label;
  return (
    <View accessible role="img" aria-label={label} style={styles.bars}>
      {LEVELS.map(({minRssi}, index) => (
        <View
          key={minRssi}
          style={[
            styles.bar,
            {
              height: 6 + index * 4,
              backgroundColor:
                rssi >= minRssi ? colors.primary : colors.divider,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {flexDirection: 'row', alignItems: 'flex-end', gap: 2},
  bar: {width: 4, borderRadius: 2},
});
