import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Card } from './Card.js';

/** A card of rows with a line between them. */
export function ListGroup({ children, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Card style={[styles.group, style]} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: SPACING.xs },
  divider: { height: 1 },
});
