import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {Card} from './Card';

/** A card of rows with a divider between them. */
export function ListGroup({children}: {children: ReactNode}): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: 2}});
