import {useContext, useRef, useState, type ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {TextInput, type TextInputProps} from 'react-native-paper';
import {radius, spacing} from '../theme/tokens';
import {AppText} from './AppText';
import {FocusedFieldContext} from './FormScrollView';
import {useAnnouncement} from './useAnnouncement';

interface Props<Values extends FieldValues, Output> extends Omit<
  TextInputProps,
  'label' | 'value' | 'error' | 'right' | 'onFocus' | 'onBlur'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  /** Shown at the end of the field. */
  unit?: string;
  /** Hides the text, and adds a button that shows it. */
  isPassword?: boolean;
}

/** A react-hook-form text field with its label above it and its error below. */
export function TextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  label,
  hint,
  unit,
  isPassword = false,
  ...inputProps
}: Props<Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  const [isRevealed, setIsRevealed] = useState(false);
  const errorMessage = fieldState.error?.message;
  useAnnouncement(errorMessage);
  const container = useRef<View>(null);
  const focusedField = useContext(FocusedFieldContext);

  function handleBlur(): void {
    // The next field's focus event can arrive first.
    if (focusedField.current === container.current) {
      focusedField.current = null;
    }
    field.onBlur();
  }

  const revealButton = (
    <TextInput.Icon
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      accessibilityLabel={isRevealed ? 'Hide password' : 'Show password'}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <View ref={container} collapsable={false} style={styles.field}>
      <AppText aria-hidden variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <TextInput
        ref={field.ref}
        mode="outlined"
        accessibilityLabel={label}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={() => {
          focusedField.current = container.current;
        }}
        onBlur={handleBlur}
        error={fieldState.invalid}
        secureTextEntry={isPassword && !isRevealed}
        right={
          isPassword ? revealButton : unit && <TextInput.Affix text={unit} />
        }
        outlineStyle={styles.outline}
        maxFontSizeMultiplier={2}
        {...inputProps}
      />
      {errorMessage ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          color="error">
          {errorMessage}
        </AppText>
      ) : null}
      {hint && !errorMessage ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xs + 2},
  outline: {borderRadius: radius.button},
});
