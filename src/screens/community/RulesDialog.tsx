import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {spacing} from '../../theme/tokens';
import {ConsentDialog} from './ConsentDialog';

const RULES = [
  {icon: 'heart-outline', text: 'Be kind. No abuse, hate or bullying.'},
  {
    icon: 'image-outline',
    text: 'Share only your own photos, and nothing explicit.',
  },
  {icon: 'bullhorn-outline', text: 'No adverts, spam or medical advice.'},
] as const;

interface Props {
  onAccepted: () => void;
  onCancel: () => void;
}

export function RulesDialog(props: Props): ReactElement {
  return (
    <ConsentDialog
      {...props}
      title="Community rules"
      message="We remove posts that break them."
      confirmLabel="Agree and post"
      changes={{communityRulesAccepted: true}}>
      {RULES.map(({icon, text}) => (
        <View key={icon} style={styles.rule}>
          <Icon name={icon} />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </ConsentDialog>
  );
}

const styles = StyleSheet.create({
  rule: {flexDirection: 'row', gap: spacing.md},
  text: {flex: 1},
});
