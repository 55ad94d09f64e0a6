import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IMAGE_TOO_LARGE_MESSAGE, MAX_IMAGE_BYTES} from '../../api/uploadMedia';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ProgressBar} from '../../components/ProgressBar';
import {useServices} from '../../contexts/RuntimeContext';
import type {PickedImage} from '../../services/ImagePicker';
import {spacing} from '../../theme/tokens';
import {Photo} from './Photo';

interface Props {
  image?: PickedImage;
  onChange: (image?: PickedImage) => void;
  /** From 0 to 1. Undefined unless the photo is being sent. */
  uploadProgress?: number;
  isDisabled: boolean;
}

export function PhotoField({
  image,
  onChange,
  uploadProgress,
  isDisabled,
}: Props): ReactElement {
  const {imagePicker} = useServices();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function pickImage(): Promise<void> {
    setErrorMessage(undefined);
    try {
      const picked = await imagePicker.pick();
      if (picked && picked.sizeBytes > MAX_IMAGE_BYTES) {
        setErrorMessage(IMAGE_TOO_LARGE_MESSAGE);
      } else if (picked) {
        onChange(picked);
      }
    } catch {
      setErrorMessage('That photo couldn’t be opened. Please try another.');
    }
  }

  if (!image) {
    return (
      <>
        <Button
          label="Add a photo"
          icon="image-plus"
          variant="secondary"
          isDisabled={isDisabled}
          onPress={pickImage}
        />
        {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      </>
    );
  }
  return (
    <Card style={styles.card}>
      {uploadProgress !== undefined && (
        <View style={styles.progress}>
          <AppText variant="captionStrong">{`Sending photo · ${Math.round(uploadProgress * 100)}%`}</AppText>
          <ProgressBar progress={uploadProgress} label="Sending photo" />
        </View>
      )}
      <Photo uri={image.uri} />
      {!isDisabled && (
        <IconButton
          icon="close"
          label="Remove photo"
          backgroundColor="surface"
          onPress={() => onChange(undefined)}
          style={styles.remove}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.sm},
  progress: {gap: spacing.xs, padding: spacing.sm, paddingBottom: spacing.md},
  remove: {position: 'absolute', top: spacing.lg, right: spacing.lg},
});
