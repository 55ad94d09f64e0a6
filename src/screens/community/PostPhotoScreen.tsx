import type {ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import type {RootScreenProps} from '../../navigation/routes';

/** A post's photo without the crop of the feed. */
export function PostPhotoScreen({
  route,
}: RootScreenProps<'PostPhoto'>): ReactElement {
  const {imageUrl, authorName} = route.params;
  return (
    <Screen header={<ScreenHeader title={authorName} />}>
      <Image
        accessible
        aria-label={`${authorName}’s photo`}
        source={{uri: imageUrl}}
        resizeMode="contain"
        style={styles.photo}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({photo: {flex: 1}});
