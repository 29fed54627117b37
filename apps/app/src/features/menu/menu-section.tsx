import { describePeriod, includesMinute } from '@cafe/domain/hours';
import { memo, type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAvoidedAllergens } from '../../state/preferences';
import { Badge } from '../../ui/badge';
import { Row, Stack } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { useBreakpoint } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';
import { CARD_ROW_HEIGHT, ItemCard } from './item-card';
import type { Section } from './sections';

interface MenuSectionProps {
  cafeId: string;
  section: Section;
  /** Otherwise it only holds the room that its cards will take. */
  drawn: boolean;
  pickupMinute: number | null;
}

export const MenuSection = memo(function MenuSection(props: MenuSectionProps): ReactElement {
  const { cafeId, section, drawn, pickupMinute } = props;
  const { name, servingHours } = section.category;
  const avoided = useAvoidedAllergens();
  const paired = useBreakpoint() !== 'phone';
  const rows = Math.ceil(section.items.length / (paired ? 2 : 1));
  // Giving back exactly the room that the cards took keeps the list from moving.
  const measured = useRef({ rows: 0, height: 0 });
  const height = measured.current.rows === rows ? measured.current.height : rows * CARD_ROW_HEIGHT;
  const served =
    !servingHours || pickupMinute === null || includesMinute(servingHours, pickupMinute);
  return (
    <Stack gap="xs" style={styles.section}>
      <Row spread wrap gap="xs">
        <Heading>{name}</Heading>
        {servingHours && (
          <Badge
            tone={served ? 'muted' : 'warning'}
            label={`${served ? 'Served' : 'Only served'} ${describePeriod(servingHours)}`}
          />
        )}
      </Row>
      <View
        style={[styles.grid, !drawn && { height }]}
        onLayout={({ nativeEvent: { layout } }) => {
          if (drawn && layout.height > 0) measured.current = { rows, height: layout.height };
        }}
      >
        {drawn &&
          section.items.map((item) => (
            <ItemCard
              key={item.id}
              cafeId={cafeId}
              item={item}
              avoided={avoided}
              served={served}
              paired={paired}
            />
          ))}
      </View>
    </Stack>
  );
});

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.md / 2 },
});
