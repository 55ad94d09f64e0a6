import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import type {LocalDate} from '../../domain/localDate';
import {formatPeriod, type Period} from '../../domain/periods';

interface Props {
  period: Period;
  today: LocalDate;
  onShiftPeriod: (direction: -1 | 1) => void;
}

export function PeriodPager({
  period,
  today,
  onShiftPeriod,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${period.kind}`}
        onPress={() => onShiftPeriod(-1)}
      />
      <AppText
        isCentered
        variant="bodyStrong"
        aria-live="polite"
        style={styles.title}>
        {formatPeriod(period, today)}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={`Next ${period.kind}`}
        disabled={period.to >= today}
        onPress={() => onShiftPeriod(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
});
