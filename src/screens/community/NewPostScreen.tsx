import {useEffect, useState, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {Keyboard, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {DiscardGuard} from '../../components/DiscardGuard';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {TextField} from '../../components/TextField';
import {countPostLength, MAX_POST_LENGTH} from '../../domain/post';
import type {RootScreenProps} from '../../navigation/routes';
import {selectProfile} from '../../store/accountSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsOnline} from '../../store/syncSlice';
import {showToast} from '../../store/toastSlice';
import {spacing} from '../../theme/tokens';
import {PhotoField} from './PhotoField';
import {RulesDialog} from './RulesDialog';
import {usePostForm} from './usePostForm';

export function NewPostScreen({
  route,
}: RootScreenProps<'NewPost'>): ReactElement {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const isOnline = useAppSelector(selectIsOnline);
  const initialText = route.params?.text ?? '';
  const post = usePostForm(initialText);
  const text = useWatch({control: post.form.control, name: 'text'});
  const [areRulesShown, setAreRulesShown] = useState(false);

  useEffect(() => {
    if (post.isPublished) {
      dispatch(showToast('Your post is in the feed.'));
    }
  }, [dispatch, post.isPublished]);

  function publish(): void {
    setAreRulesShown(false);
    void post.publish();
  }

  const submit = post.form.handleSubmit(() => {
    Keyboard.dismiss();
    if (profile?.communityRulesAccepted && profile.displayName) {
      publish();
    } else {
      setAreRulesShown(true);
    }
  });

  const hasChanges = text.trim() !== initialText || post.image !== undefined;
  const postButton = (
    <Button
      label="Post"
      size="pill"
      isDisabled={!isOnline}
      isLoading={post.isPublishing}
      onPress={submit}
      style={styles.post}
    />
  );
  return (
    <Screen header={<ScreenHeader title="New post" action={postButton} />}>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title="You’re offline"
          message="Keep writing. You can post once you’re back online."
        />
      )}
      {isOnline && post.errorMessage ? (
        <Banner
          tone="error"
          title="Not posted yet"
          message={post.errorMessage}
        />
      ) : null}
      <View>
        <TextField
          control={post.form.control}
          name="text"
          label="Your post"
          placeholder="How did your walk go?"
          multiline
          autoFocus
          editable={!post.isPublishing}
          contentStyle={styles.input}
        />
        <LengthCounter length={countPostLength(text)} />
      </View>
      <PhotoField
        image={post.image}
        onChange={post.setImage}
        uploadProgress={post.uploadProgress}
        isDisabled={post.isPublishing}
      />
      {areRulesShown && (
        <RulesDialog
          onAccepted={publish}
          onCancel={() => setAreRulesShown(false)}
        />
      )}
      <DiscardGuard
        title="Discard this post?"
        message="What you’ve added will be lost."
        cancelLabel="Keep writing"
        isActive={hasChanges}
        isFinished={post.isPublished}
      />
    </Screen>
  );
}

function LengthCounter({length}: {length: number}): ReactElement {
  const isTooLong = length > MAX_POST_LENGTH;
  return (
    <AppText
      aria-label={`${length} of ${MAX_POST_LENGTH} characters`}
      variant={isTooLong ? 'captionStrong' : 'caption'}
      color={isTooLong ? 'error' : 'textSecondary'}
      style={styles.counter}>
      {`${length} / ${MAX_POST_LENGTH}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  post: {paddingHorizontal: spacing.xl},
  input: {minHeight: 150, maxHeight: 220},
  // Beside the field's label, where the keyboard never covers it.
  counter: {position: 'absolute', top: 0, right: 0},
});
