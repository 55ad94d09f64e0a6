import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../theme/tokens';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {useIsWindowShort} from './useIsWindowShort';

interface Props {
  /** Omitted in a short window, where the fields need its space. */
  icon: IconName;
  title: string;
  message: string;
}

/** The centred heading of a screen that is one form. */
export function FormIntro({icon, title, message}: Props): ReactElement {
  const isWindowShort = useIsWindowShort();
  return (
    <View style={styles.intro}>
      {!isWindowShort && (
        <View style={styles.icon}>
          <IconBadge
            icon={icon}
            size={sizes.beltControl}
            color="onPrimary"
            backgroundColor="primary"
          />
        </View>
      )}
      <AppText isCentered role="heading" variant="title">
        {title}
      </AppText>
      <AppText isCentered color="textSecondary">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {gap: spacing.xs, paddingBottom: spacing.sm},
  icon: {alignItems: 'center', paddingVertical: spacing.md},
});
