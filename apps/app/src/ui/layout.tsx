import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from './tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof gaps;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
  align?: keyof typeof alignments;
}

export function Stack(props: StackProps): ReactElement {
  const { gap = 'md', grow, align = 'stretch', style, ...rest } = props;
  return <View {...rest} style={[gaps[gap], alignments[align], grow && styles.grow, style]} />;
}

interface RowProps extends StackProps {
  /** Pushes the first and last children to the ends. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ spread, wrap, style, ...rest }: RowProps): ReactElement {
  const layout = [styles.row, wrap && styles.wrap, spread && styles.spread, style];
  return <Stack align="center" {...rest} style={layout} />;
}

// On the web, a style from a sheet is compiled once, and any other on every render.
const gaps = StyleSheet.create({
  none: { gap: 0 },
  xs: { gap: SPACE.xs },
  sm: { gap: SPACE.sm },
  md: { gap: SPACE.md },
  lg: { gap: SPACE.lg },
  xl: { gap: SPACE.xl },
  xxl: { gap: SPACE.xxl },
});

const alignments = StyleSheet.create({
  stretch: { alignItems: 'stretch' },
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
});

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
