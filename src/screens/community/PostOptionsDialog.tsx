import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useBlockUserMutation} from '../../api/blocksApi';
import {useDeletePostMutation, useReportPostMutation} from '../../api/feedApi';
import type {Post} from '../../api/generated';
import {unwrapMutation} from '../../api/serverApi';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ConfirmDialog, Dialog} from '../../components/Dialog';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useAppDispatch} from '../../store/hooks';
import {showToast} from '../../store/toastSlice';
import {useAction} from '../forms/useAction';

interface PostOption {
  label: string;
  icon: IconName;
  confirmation: {title: string; message: string; confirmLabel: string};
  perform: () => Promise<unknown>;
  successMessage: string;
}

function usePostOptions(
  {id, authorId, authorName}: Post,
  isOwn: boolean,
): PostOption[] {
  const [deletePost] = useDeletePostMutation();
  const [reportPost] = useReportPostMutation();
  const [blockUser] = useBlockUserMutation();
  if (isOwn) {
    return [
      {
        label: 'Delete post',
        icon: 'trash-can-outline',
        confirmation: {
          title: 'Delete this post?',
          message: 'It will be removed for everyone. This can’t be undone.',
          confirmLabel: 'Delete',
        },
        perform: () => unwrapMutation(deletePost(id)),
        successMessage: 'Your post was deleted.',
      },
    ];
  }
  return [
    {
      label: 'Report post',
      icon: 'flag-outline',
      confirmation: {
        title: 'Report this post?',
        message:
          'Report a post that breaks the community rules. You won’t see it again, and its author won’t know who reported it.',
        confirmLabel: 'Report',
      },
      perform: () => unwrapMutation(reportPost(id)),
      successMessage: 'Thank you. We’ll review the post.',
    },
    {
      label: `Block ${authorName}`,
      icon: 'account-cancel-outline',
      confirmation: {
        title: `Block ${authorName}?`,
        message:
          'You won’t see their posts, and they won’t be told. You can unblock them in your profile.',
        confirmLabel: 'Block',
      },
      perform: () => unwrapMutation(blockUser(authorId)),
      successMessage: `${authorName} is blocked.`,
    },
  ];
}

interface Props {
  post: Post;
  isOwn: boolean;
  onClose: () => void;
}

/** Lists what the user can do with a post, then confirms the choice. */
export function PostOptionsDialog({post, isOwn, onClose}: Props): ReactElement {
  const options = usePostOptions(post, isOwn);
  const [selectedOption, setSelectedOption] = useState<PostOption>();
  if (selectedOption) {
    return <OptionConfirmation option={selectedOption} onClose={onClose} />;
  }
  return (
    <Dialog
      title={isOwn ? 'Your post' : `${post.authorName}’s post`}
      onDismiss={onClose}>
      <View>
        {options.map(option => (
          <ListRow
            key={option.label}
            title={option.label}
            icon={option.icon}
            onPress={() => setSelectedOption(option)}
          />
        ))}
      </View>
      <Button label="Cancel" variant="tonal" onPress={onClose} />
    </Dialog>
  );
}

function OptionConfirmation({
  option,
  onClose,
}: {
  option: PostOption;
  onClose: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const {run, isRunning, errorMessage} = useAction(async () => {
    await option.perform();
    dispatch(showToast(option.successMessage));
    onClose();
  });
  return (
    <ConfirmDialog
      {...option.confirmation}
      isDestructive
      isLoading={isRunning}
      onConfirm={run}
      onCancel={onClose}>
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
    </ConfirmDialog>
  );
}
