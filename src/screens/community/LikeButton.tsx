import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Post} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {formatCount, formatInteger} from '../../domain/format';
import {sizes, spacing} from '../../theme/tokens';
import {useOptimisticLike} from './useOptimisticLike';

interface Props {
  post: Post;
  isDisabled: boolean;
}

export function LikeButton({post, isDisabled}: Props): ReactElement {
  const {isLiked, likeCount, toggleLike} = useOptimisticLike(post);
  return (
    <Touchable
      aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
      disabled={isDisabled}
      onPress={toggleLike}
      style={styles.button}>
      <Icon
        name={isLiked ? 'heart' : 'heart-outline'}
        color={isLiked ? 'error' : 'textSecondary'}
      />
      <AppText variant="bodyStrong" color={isLiked ? 'text' : 'textSecondary'}>
        {likeCount > 0 ? formatInteger(likeCount) : 'Like'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    paddingRight: spacing.xl,
  },
});
