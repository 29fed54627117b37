import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { Dialog } from '../../ui/dialog';
import { Icon } from '../../ui/icon';
import { Tappable } from '../../ui/tappable';
import { Ink, Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { SPACE, TARGET } from '../../ui/tokens';

/** Always one line, so that the tickets under it stay put. A tap shows the whole list. */
export function ToMakeNow({ totals }: { totals: string[] }): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const entries = totals.length > 0 ? totals : ['Nothing'];
  return (
    <>
      <Tappable onPress={() => setOpen(true)} style={styles.strip}>
        <Ink value="primary">
          <Text variant="strong" style={styles.whole}>
            To make now
          </Text>
          <Text numberOfLines={1} style={styles.fill}>
            {entries.join(' · ')}
          </Text>
          <Icon icon={ChevronRight} />
        </Ink>
      </Tappable>
      {open && (
        <Dialog title="To make now" onClose={() => setOpen(false)}>
          {entries.map((entry) => (
            <Text key={entry} variant="button">
              {entry}
            </Text>
          ))}
        </Dialog>
      )}
    </>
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
