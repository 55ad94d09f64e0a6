import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../theme/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface Props {
  title?: string;
  subtitle?: ReactNode;
  /** Controls at the end of the row. */
  action?: ReactNode;
}

/** The header of a pushed screen, with a back button. */
export function ScreenHeader({title, subtitle, action}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label="Back"
        backgroundColor="surface"
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        {title ? (
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {title}
          </AppText>
        ) : null}
        {subtitle}
      </View>
      {action}
    </View>
  );
}

/** The header of a tab. */
export function TabHeader({
  title,
  action,
}: Omit<Props, 'subtitle'>): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        style={styles.titles}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  titles: {flex: 1},
});
