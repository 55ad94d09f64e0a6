import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Touchable} from '../../components/Touchable';
import {formatReminderTime} from './reminderText';
import {TimeDialog} from './TimeDialog';

interface Props {
  /** As `HH:mm`. */
  time: string;
  onChange: (time: string) => void;
}

export function TimeField({time, onChange}: Props): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const label = formatReminderTime(time);
  return (
    <>
      <Touchable
        aria-label={`Change time, ${label}`}
        onPress={() => setIsPicking(true)}>
        <Card style={styles.card}>
          <AppText variant="figureHuge">{label}</AppText>
          <AppText variant="bodyStrong" color="primary">
            Change time
          </AppText>
        </Card>
      </Touchable>
      {isPicking && (
        <TimeDialog
          time={time}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({card: {alignItems: 'center'}});
