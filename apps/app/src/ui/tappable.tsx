import type { ReactElement } from 'react';
import { type Role, StyleSheet } from 'react-native';
import { PressArea, type PressAreaProps } from '../platform/press-area';

export interface TappableProps extends Omit<PressAreaProps, 'role'> {
  role?: Role;
}

/** The base of every control: a role, the keys that go with it, and a look when pressed. */
export function Tappable({ role = 'button', style, ...rest }: TappableProps): ReactElement {
  return <PressArea role={role} {...rest} style={[style, rest.disabled && styles.disabled]} />;
}

const styles = StyleSheet.create({ disabled: { opacity: 0.5 } });
