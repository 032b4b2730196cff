import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { useCardStyle } from './card';
import { Divider } from './divider';
import { SectionTitle } from './section-title';

type ListGroupProps = { title?: string; children: ReactNode };

/** A card of rows with a divider between each two direct children. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {title && <SectionTitle title={title} />}
      <View style={useCardStyle()}>
        {Children.toArray(children).map((row, rowIndex) => (
          <Fragment key={rowIndex}>
            {rowIndex > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
});
