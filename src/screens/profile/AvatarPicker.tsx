import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useServices} from '../../contexts/RuntimeContext';
import type {UserProfile} from '../../domain/profile';
import type {PickedImage} from '../../services/ImagePicker';
import {spacing} from '../../theme/tokens';

const AVATAR_SIZE = 88;

/**
 * A change of avatar that is not saved yet: an `image` to upload, or else the
 * `uri` to store, which is a guest's data URI or is empty for a removal.
 */
export interface AvatarEdit {
  uri: string;
  image?: PickedImage;
}

interface Props {
  profile: UserProfile;
  edit?: AvatarEdit;
  isDisabled: boolean;
  onChange: (edit: AvatarEdit) => void;
}

export function AvatarPicker({
  profile,
  edit,
  isDisabled,
  onChange,
}: Props): ReactElement {
  const {imagePicker} = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const imageUrl = edit?.uri ?? profile.avatarUrl;

  async function pickEdit(): Promise<AvatarEdit | null> {
    if (profile.isGuest) {
      const uri = await imagePicker.pickThumbnail();
      return uri ? {uri} : null;
    }
    const image = await imagePicker.pick();
    return image && {uri: image.uri, image};
  }

  function pickImage(): void {
    setHasFailed(false);
    pickEdit().then(
      picked => picked && onChange(picked),
      () => setHasFailed(true),
    );
  }

  return (
    <>
      <View style={styles.row}>
        <Avatar
          isOwn
          name={profile.displayName}
          imageUrl={imageUrl}
          size={AVATAR_SIZE}
        />
        <View style={styles.buttons}>
          <Button
            label={imageUrl ? 'Change photo' : 'Add a photo'}
            variant="tonal"
            size="pill"
            isDisabled={isDisabled}
            onPress={pickImage}
          />
          {imageUrl ? (
            <Button
              label="Remove photo"
              variant="dangerText"
              size="pill"
              isDisabled={isDisabled}
              onPress={() => onChange({uri: ''})}
            />
          ) : null}
        </View>
      </View>
      {hasFailed && (
        <Banner
          tone="error"
          message="That photo couldn’t be opened. Please choose another."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  buttons: {flex: 1},
});
