import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {enGB, registerTranslation, TimePicker} from 'react-native-paper-dates';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {ModalCard} from '../../components/ModalCard';
import {spacing} from '../../theme/tokens';

const LOCALE = 'en-GB';
registerTranslation(LOCALE, enGB);

interface Selection {
  hours: number;
  minutes: number;
  focused: 'hours' | 'minutes';
}

interface Props {
  /** As `HH:mm`. */
  time: string;
  onChange: (time: string) => void;
  onClose: () => void;
}

/**
 * Not the library's `TimePickerModal`, whose native modal would cover Stop in
 * the session bar, and not `Dialog`, whose scrolling would take the dial's drag.
 */
export function TimeDialog({time, onChange, onClose}: Props): ReactElement {
  const [selection, setSelection] = useState(parseTime(time));
  const [isTyping, setIsTyping] = useState(false);

  function confirm(): void {
    onChange(formatTime(selection));
    onClose();
  }

  return (
    <ModalCard onDismiss={onClose}>
      <View style={styles.content}>
        <TimePicker
          {...selection}
          use24HourClock
          locale={LOCALE}
          inputType={isTyping ? 'keyboard' : 'picker'}
          onFocusInput={focused =>
            setSelection(current => ({...current, focused}))
          }
          onChange={({hours, minutes, focused}) =>
            setSelection(current => ({
              hours,
              minutes,
              focused: focused ?? current.focused,
            }))
          }
        />
        <View style={styles.buttons}>
          <IconButton
            icon={isTyping ? 'clock-outline' : 'keyboard-outline'}
            label={isTyping ? 'Use the clock' : 'Type the time'}
            onPress={() => setIsTyping(!isTyping)}
          />
          <Button
            label="Cancel"
            variant="tonal"
            onPress={onClose}
            style={styles.button}
          />
          <Button label="OK" onPress={confirm} style={styles.button} />
        </View>
      </View>
    </ModalCard>
  );
}

function parseTime(time: string): Selection {
  return {
    hours: Number(time.slice(0, 2)),
    minutes: Number(time.slice(3)),
    focused: 'hours',
  };
}

/** The picker reports a typed midnight as hour 24. */
function formatTime({hours, minutes}: Selection): string {
  return [hours % 24, minutes]
    .map(part => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}

const styles = StyleSheet.create({
  content: {gap: spacing.xl, padding: spacing.screen},
  buttons: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  button: {flexGrow: 1},
});
