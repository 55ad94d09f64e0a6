import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {radius, sizes} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface Props {
  name: string;
  imageUrl?: string;
  size?: number;
  /** The primary colour marks the user's own avatar. */
  isOwn?: boolean;
}

/** The photo, over the first letter of `name` that shows until it loads. */
export function Avatar({
  name,
  imageUrl,
  size = sizes.touchTarget,
  isOwn = false,
}: Props): ReactElement {
  const colors = useColors();
  const [initial] = name.toUpperCase();
  const color = isOwn ? 'onPrimary' : 'primary';
  const backgroundColor = isOwn ? colors.primary : colors.surfaceVariant;
  return (
    <View
      aria-hidden
      style={[styles.disc, {width: size, height: size, backgroundColor}]}>
      {initial ? (
        <AppText
          variant="section"
          color={color}
          allowFontScaling={false}
          style={{fontSize: size * 0.4, lineHeight: size * 0.52}}>
          {initial}
        </AppText>
      ) : (
        <Icon name="account" size={size * 0.56} color={color} />
      )}
      {imageUrl ? (
        <Image source={{uri: imageUrl}} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.full,
  },
});
