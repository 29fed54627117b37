import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { roomForWords } from './room-for-words';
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
  const words = (
    <Stack gap="none" style={styles.words}>
      <Text variant="strong">{title}</Text>
      {detail ? (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      ) : null}
    </Stack>
  );
  const content = (
    <>
      {icon && <Icon icon={icon} />}
      {trailing ? (
        <Row wrap grow style={styles.pair}>
          {words}
          {trailing}
        </Row>
      ) : (
        words
      )}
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

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TARGET.least,
    paddingVertical: SPACE.md,
  },
  words: roomForWords(120),
  pair: { rowGap: 0 },
});
