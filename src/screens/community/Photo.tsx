import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {radius} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';

/** A photo cropped to a fixed frame, so that loading it never moves the list. */
export function Photo({uri}: {uri: string}): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.frame, {backgroundColor: colors.surfaceVariant}]}>
      <Icon name="image-outline" size={40} color="outline" />
      <Image source={{uri}} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.button,
  },
});
