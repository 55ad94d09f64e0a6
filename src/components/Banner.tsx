import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../theme/colors';
import {radius, spacing} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {useAnnouncement} from './useAnnouncement';

/** The action moves below the text when it would leave the text less than this. */
const MIN_TEXT_WIDTH = 130;

const TONES = {
  info: {icon: 'information', color: 'primary', fill: 'infoSurface'},
  success: {icon: 'check-circle', color: 'success', fill: 'successSurface'},
  warning: {icon: 'alert', color: 'warning', fill: 'warningSurface'},
  error: {icon: 'alert-circle', color: 'error', fill: 'errorSurface'},
} satisfies Record<string, {icon: IconName; color: ColorName; fill: ColorName}>;

interface Props {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  message: string;
  action?: {label: string; onPress: () => void};
}

/** A message that stays in the layout for as long as it applies. */
export function Banner({
  tone = 'info',
  icon = TONES[tone].icon,
  title,
  message,
  action,
}: Props): ReactElement {
  const colors = useColors();
  const {color, fill} = TONES[tone];
  useAnnouncement(
    tone === 'error' ? [title, message].filter(Boolean).join('. ') : undefined,
  );
  return (
    <View style={[styles.banner, {backgroundColor: colors[fill]}]}>
      <Icon name={icon} color={color} />
      <View style={styles.body}>
        <View
          accessible
          role={tone === 'error' ? 'alert' : 'status'}
          aria-live="polite"
          style={styles.text}>
          {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
          <AppText variant={title ? 'caption' : 'body'}>{message}</AppText>
        </View>
        {action && (
          <Button
            {...action}
            variant="text"
            size="pill"
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  text: {flexGrow: 1, flexBasis: MIN_TEXT_WIDTH, paddingVertical: spacing.md},
  action: {maxWidth: '100%', paddingHorizontal: spacing.xs},
});
