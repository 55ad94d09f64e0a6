import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../theme/tokens';
import {AppText} from './AppText';

export function SectionTitle({children}: {children: string}): ReactElement {
  return (
    <AppText role="heading" variant="section" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({title: {marginTop: spacing.xs}});
