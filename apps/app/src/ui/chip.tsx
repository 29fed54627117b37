import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Icon } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';
import { makeStyles } from './theme';
import { RADIUS, SPACE, TARGET } from './tokens';

interface ChipProps extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
}

export function Chip(props: ChipProps): ReactElement {
  const { label, selected = false, role = 'button', icon, style, ...rest } = props;
  const styles = useStyles();
  const ink = selected ? 'onPrimary' : 'text';
  const glyph = role === 'checkbox' && selected ? Check : icon;
  return (
    <Tappable
      role={role}
      {...(role === 'tab' && { 'aria-selected': selected })}
      {...((role === 'radio' || role === 'checkbox') && { 'aria-checked': selected })}
      {...rest}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {glyph && <Icon icon={glyph} color={ink} size={18} />}
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: TARGET.least,
    minWidth: TARGET.least,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.picture,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
