import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE } from './tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
}

export function Stack({ gap = 'md', grow, align, style, ...rest }: StackProps): ReactElement {
  const layout: ViewStyle = { gap: gap === 'none' ? 0 : SPACE[gap], alignItems: align };
  return <View {...rest} style={[layout, grow && { flex: 1 }, style]} />;
}

interface RowProps extends StackProps {
  /** Pushes the first and last children to the ends. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ spread, wrap, style, ...rest }: RowProps): ReactElement {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: spread ? 'space-between' : 'flex-start',
  };
  return <Stack align="center" {...rest} style={[layout, style]} />;
}
