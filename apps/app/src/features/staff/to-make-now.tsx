import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon } from '../../ui/icon';
import { Tappable } from '../../ui/tappable';
import { Ink, Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { SPACE, TARGET } from '../../ui/tokens';

interface ToMakeNowProps {
  totals: string[];
  onPress: () => void;
}

/** Always one line, so that the tickets under it stay put. A tap shows the whole list. */
export function ToMakeNow({ totals, onPress }: ToMakeNowProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable onPress={onPress} style={styles.strip}>
      <Ink value="primary">
        <Text variant="strong" style={styles.whole}>
          To make now
        </Text>
        <Text numberOfLines={1} style={styles.fill}>
          {totals.join(' · ') || 'Nothing'}
        </Text>
        <Icon icon={ChevronRight} />
      </Ink>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TARGET.least,
    paddingHorizontal: SPACE.lg,
    backgroundColor: colors.primaryTint,
  },
  whole: { flexShrink: 0 },
  fill: { flex: 1 },
}));
