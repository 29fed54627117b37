import type { ReactElement, ReactNode } from 'react';
import { ChoiceMark } from '../../ui/choice';
import { Stack } from '../../ui/layout';
import { Tappable } from '../../ui/tappable';
import { makeStyles } from '../../ui/theme';
import { RADIUS, SPACE } from '../../ui/tokens';

interface RadioCardProps {
  checked: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function RadioCard({ checked, onPress, children }: RadioCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      style={[styles.card, checked && styles.checked]}
    >
      <ChoiceMark kind="radio" checked={checked} />
      <Stack gap="none" grow>
        {children}
      </Stack>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md + 1,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  checked: { padding: SPACE.md, borderWidth: 2, borderColor: colors.primary },
}));
