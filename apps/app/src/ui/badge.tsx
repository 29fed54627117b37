import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SPACE, type Tone } from './tokens';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** As wide as its words inside a `Row`. */
export function Badge({ label, tone = 'muted', icon }: BadgeProps): ReactElement {
  const colors = useColors();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon icon={icon} color={tone} size={14} />}
      <Text variant="caption" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACE.sm + 2,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
});
