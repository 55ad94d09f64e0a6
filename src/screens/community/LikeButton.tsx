import {Mutex} from 'async-mutex';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useSetLikeMutation} from '../../api/feedApi';
import type {Post} from '../../api/generated';
import {toQueryFailure} from '../../api/serverApi';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useServices} from '../../contexts/RuntimeContext';
import {formatCount, formatInteger} from '../../domain/format';
import {useAppDispatch} from '../../store/hooks';
import {showToast} from '../../store/toastSlice';
import {sizes, spacing} from '../../theme/tokens';

interface Props {
  post: Post;
  isDisabled: boolean;
}

/** Shows the last tap until the server answers it, and the cached post after that. */
export function LikeButton({post, isDisabled}: Props): ReactElement {
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const [setLike] = useSetLikeMutation();
  // Requests run one at a time, so that the server ends in the state of the last tap.
  const [mutex] = useState(() => new Mutex());
  const [pendingTap, setPendingTap] = useState<{isLiked: boolean}>();
  const isLiked = pendingTap?.isLiked ?? post.likedByMe;
  const likeCount = post.likeCount - Number(post.likedByMe) + Number(isLiked);

  async function toggleLike(): Promise<void> {
    const tap = {isLiked: !isLiked};
    haptics.tap();
    setPendingTap(tap);
    const {error} = await mutex.runExclusive(() =>
      setLike({id: post.id, ...tap}),
    );
    setPendingTap(current => (current === tap ? undefined : current));
    if (error) {
      dispatch(
        showToast(`That wasn’t saved. ${toQueryFailure(error).message}`),
      );
    }
  }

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
