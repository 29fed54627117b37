import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { keyboardProps } from '../platform/accessibility';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  ref?: Ref<View>;
}

/** The base of every control: a role, the keys that go with it, and a look when pressed. */
export function Tappable({ role = 'button', style, ...rest }: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      {...keyboardProps(role)}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.5 } });
