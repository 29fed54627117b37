import { Children, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from './theme';
import { RADIUS, SPACE } from './tokens';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, styles.padded, style]} />;
}

/** Draws a line between each of its children. */
export function Divided({ children, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View {...rest}>
      {rows.map((row, at) => (
        <View key={row.key} style={at > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
}

/** A card of divided rows. */
export function RowsCard({ style, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  return <Divided {...rest} style={[styles.card, style]} />;
}

const useStyles = makeStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACE.lg,
  },
  padded: { paddingVertical: SPACE.lg, gap: SPACE.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
}));
