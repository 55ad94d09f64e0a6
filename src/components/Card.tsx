import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import type {ColorName} from '../theme/colors';
import {radius, shadows, spacing} from '../theme/tokens';
import {useColors} from '../theme/useColors';

interface Props extends ViewProps {
  backgroundColor?: ColorName;
}

export function Card({
  backgroundColor = 'surface',
  style,
  ...viewProps
}: Props): ReactElement {
  const colors = useColors();
  return (
    <View
      {...viewProps}
      style={[styles.card, {backgroundColor: colors[backgroundColor]}, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
});
