import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useLayoutWidth} from '../../components/useLayoutWidth';
import {useCurrentHour} from '../../components/useLocalTime';
import {formatInteger} from '../../domain/format';
import type {LocalDate} from '../../domain/localDate';
import {formatWeekdayDate} from '../../domain/periods';
import type {UserProfile} from '../../domain/profile';
import {useGetStreakDaysQuery} from '../../store/historyApi';
import {radius, sizes, spacing} from '../../theme/tokens';

/** The mean width of a character in the `title` variant. */
const TITLE_CHARACTER_WIDTH = 13.4;

interface Props {
  profile: UserProfile;
  today: LocalDate;
}

export function HomeHeader({profile, today}: Props): ReactElement {
  const navigation = useNavigation();
  const greeting = formatGreeting(useCurrentHour(), profile.displayName);
  const {data: streakDays = 0} = useGetStreakDaysQuery({
    userId: profile.id,
    today,
  });
  const {width, onLayout} = useLayoutWidth();
  const isTitleTooWide =
    width > 0 && greeting.length * TITLE_CHARACTER_WIDTH > width;
  return (
    <View style={styles.header}>
      <View onLayout={onLayout} style={styles.titles}>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {formatWeekdayDate(today, today)}
        </AppText>
        <AppText
          role="heading"
          variant={isTitleTooWide ? 'heading' : 'title'}
          numberOfLines={2}>
          {greeting}
        </AppText>
      </View>
      {streakDays > 0 && (
        <Touchable
          aria-label={`${formatInteger(streakDays)}-day streak`}
          onPress={() => navigation.navigate('Records')}
          style={styles.streakButton}>
          <Card style={styles.streakChip}>
            <Icon name="fire" size={18} color="calories" />
            <AppText variant="captionStrong" maxFontSizeMultiplier={1.3}>
              {formatInteger(streakDays)}
            </AppText>
          </Card>
        </Touchable>
      )}
      <Touchable
        aria-label="Profile"
        onPress={() => navigation.navigate('Profile')}>
        <Avatar isOwn name={profile.displayName} imageUrl={profile.avatarUrl} />
      </Touchable>
    </View>
  );
}

function formatGreeting(hour: number, displayName: string): string {
  const [firstName] = displayName.split(' ');
  const greeting = `Good ${getDayPart(hour)}`;
  return firstName ? `${greeting}, ${firstName}` : greeting;
}

function getDayPart(hour: number): string {
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  titles: {flex: 1},
  streakButton: {justifyContent: 'center', minHeight: sizes.touchTarget},
  streakChip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.full,
  },
});
