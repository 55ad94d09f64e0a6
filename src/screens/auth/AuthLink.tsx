import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {spacing} from '../../theme/tokens';

type Props = {question?: string} & Pick<
  ComponentProps<typeof Button>,
  'label' | 'onPress' | 'isLoading'
>;

/** A text button, after the question that it answers. */
export function AuthLink({question, ...buttonProps}: Props): ReactElement {
  return (
    <View style={styles.row}>
      {question ? <AppText color="textSecondary">{question}</AppText> : null}
      <Button {...buttonProps} variant="text" size="pill" style={styles.link} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: {paddingHorizontal: spacing.sm},
});
