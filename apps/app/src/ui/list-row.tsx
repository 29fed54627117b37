import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Stack } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { SPACE, TARGET } from './tokens';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  /** Makes the whole row a button, with a chevron. */
  onPress?: () => void;
}

export function ListRow({ title, detail, icon, trailing, onPress }: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon icon={icon} />}
      <Stack gap="none" grow>
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} color="muted" />
    </Tappable>
  );
}

interface LineRowProps {
  quantity: number;
  name: string;
  /** The names of the chosen options. */
  options: readonly string[];
  note?: string;
  /** Whose it is, in a ward run. */
  cupName?: string | null;
  price?: string;
  /** Goes under the words: warnings, problems or actions. */
  children?: ReactNode;
}

/** One line of a cart or an order. */
export function LineRow(props: LineRowProps): ReactElement {
  const { quantity, name, options, note, cupName, price, children } = props;
  return (
    <View style={[styles.row, styles.line]}>
      <Text variant="strong" figures style={styles.whole}>
        {quantity}×
      </Text>
      <Stack gap="none" grow>
        <Text variant="strong">
          {name}
          {cupName ? <Text variant="strong" color="primary">{` for ${cupName}`}</Text> : null}
        </Text>
        {options.length > 0 && (
          <Text variant="small" color="muted">
            {options.join(', ')}
          </Text>
        )}
        {note ? (
          <Text variant="small" color="muted">
            “{note}”
          </Text>
        ) : null}
        {children}
      </Stack>
      {price !== undefined && (
        <Text figures style={styles.whole}>
          {price}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TARGET.least,
    paddingVertical: SPACE.md,
  },
  line: { alignItems: 'flex-start' },
  whole: { flexShrink: 0 },
});
