import {Mutex} from 'async-mutex';
import {useState} from 'react';
import {useSetLikeMutation} from '../../api/feedApi';
import type {Post} from '../../api/generated';
import {toQueryFailure} from '../../api/serverApi';
import {useServices} from '../../contexts/RuntimeContext';
import {useAppDispatch} from '../../store/hooks';
import {showToast} from '../../store/toastSlice';

interface Tap {
  isLiked: boolean;
  isConfirmed: boolean;
}

interface Like {
  isLiked: boolean;
  likeCount: number;
  toggleLike: () => void;
}

/** Follows the last tap until it fails, or until `post` reflects it. */
export function useOptimisticLike(post: Post): Like {
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const [setLike] = useSetLikeMutation();
  // Requests run one at a time, so that the server ends in the state of the last tap.
  const [mutex] = useState(() => new Mutex());
  const [lastTap, setLastTap] = useState<Tap>();
  if (lastTap?.isConfirmed && lastTap.isLiked === post.likedByMe) {
    setLastTap(undefined);
  }
  const isLiked = lastTap?.isLiked ?? post.likedByMe;

  async function sendTap(tap: Tap): Promise<void> {
    const {error} = await setLike({id: post.id, isLiked: tap.isLiked});
    const outcome = error ? undefined : {...tap, isConfirmed: true};
    setLastTap(current => (current === tap ? outcome : current));
    if (error) {
      dispatch(
        showToast(`That wasn’t saved. ${toQueryFailure(error).message}`),
      );
    }
  }

  function toggleLike(): void {
    const tap = {isLiked: !isLiked, isConfirmed: false};
    haptics.tap();
    setLastTap(tap);
    void mutex.runExclusive(() => sendTap(tap));
  }

  const likeCount = post.likeCount - Number(post.likedByMe) + Number(isLiked);
  return {isLiked, likeCount, toggleLike};
}
