import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, spacing} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {Icon, type IconName} from './Icon';
import {ListRow} from './ListRow';
import {Touchable} from './Touchable';

export interface Choice<Value> {
  value: Value;
  title: string;
  subtitle: string;
  icon?: IconName;
}

interface Props<Value> {
  choices: ReadonlyArray<Choice<Value>>;
  value: Value;
  onChange: (value: Value) => void;
}

/** Radio buttons as outlined rows. */
export function ChoiceList<Value extends string>({
  choices,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" style={styles.list}>
      {choices.map(({value: choiceValue, ...row}) => {
        const isSelected = choiceValue === value;
        const borderColor = isSelected ? colors.primary : colors.divider;
        return (
          <Touchable
            key={choiceValue}
            role="radio"
            aria-label={row.title}
            aria-checked={isSelected}
            accessibilityHint={row.subtitle}
            onPress={() => onChange(choiceValue)}
            style={[
              styles.choice,
              {borderColor, backgroundColor: colors.surface},
            ]}>
            <ListRow
              {...row}
              trailing={
                <Icon
                  name={isSelected ? 'check-circle' : 'circle-outline'}
                  color={isSelected ? 'primary' : 'outline'}
                />
              }
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  choice: {
    paddingHorizontal: spacing.lg - 2,
    borderWidth: 2,
    borderRadius: radius.card,
  },
});
