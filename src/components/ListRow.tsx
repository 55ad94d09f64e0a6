import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../theme/colors';
import {sizes, spacing} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {Touchable} from './Touchable';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  /** The current value of a setting. */
  value?: string;
  /** Shown in place of the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  leading = icon && <IconBadge icon={icon} />,
  value,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="textSecondary" />,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.titles}>
        <AppText
          variant={leading ? 'bodyStrong' : 'body'}
          color={titleColor}
          numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm + 2,
  },
  titles: {flex: 1},
  value: {maxWidth: '60%', textAlign: 'right'},
});
