import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useToday} from '../../components/useLocalTime';
import type {TabScreenProps} from '../../navigation/routes';
import {selectProfile} from '../../store/accountSlice';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme/tokens';
import {PeriodList, type Selection} from './PeriodList';

const PERIOD_OPTIONS = [
  {value: 'day', label: 'Day'},
  {value: 'week', label: 'Week'},
  {value: 'month', label: 'Month'},
] as const;

export function HistoryScreen({
  navigation,
  route,
}: TabScreenProps<'History'>): ReactElement | null {
  const profile = useAppSelector(selectProfile);
  const today = useToday();
  const [selection, setSelection] = useState<Selection>({kind: 'week'});
  const {date: requestedDate, period = 'day'} = route.params ?? {};
  useEffect(() => {
    if (requestedDate) {
      setSelection({
        kind: period,
        date: requestedDate === today ? undefined : requestedDate,
      });
      navigation.setParams({date: undefined, period: undefined});
    }
  }, [navigation, period, requestedDate, today]);

  const recordsButton = (
    <Button
      label="Records"
      icon="medal"
      variant="secondary"
      size="pill"
      onPress={() => navigation.navigate('Records')}
    />
  );
  return (
    profile && (
      <Screen
        isScrollable={false}
        header={<TabHeader title="History" action={recordsButton} />}>
        <View style={styles.segments}>
          <SegmentedControl
            options={PERIOD_OPTIONS}
            value={selection.kind}
            onChange={kind => setSelection({...selection, kind})}
          />
        </View>
        <PeriodList
          profile={profile}
          today={today}
          selection={selection}
          onSelect={setSelection}
        />
      </Screen>
    )
  );
}

const styles = StyleSheet.create({
  segments: {paddingBottom: spacing.sm, paddingHorizontal: spacing.screen},
});
