import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, use } from 'react';
import { View } from 'react-native';
import { Ink } from './text';
import { useColors } from './theme';
import type { ColorName } from './tokens';

interface IconProps {
  /** Import each one singly, as `lucide-react-native/icons/clock`: the whole set is very large. */
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color, size = 22 }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color ?? use(Ink)]} size={size} />
    </View>
  );
}
