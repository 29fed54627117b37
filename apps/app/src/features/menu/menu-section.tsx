import { describePeriod, includesMinute } from '@cafe/domain/hours';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAvoidedAllergens } from '../../state/preferences';
import { Badge } from '../../ui/badge';
import { Row, Stack } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { useBreakpoint } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';
import { ItemCard } from './item-card';
import type { Section } from './sections';

interface MenuSectionProps {
  cafeId: string;
  section: Section;
  pickupMinute: number | null;
}

export const MenuSection = memo(function MenuSection(props: MenuSectionProps): ReactElement {
  const { cafeId, section, pickupMinute } = props;
  const { name, servingHours } = section.category;
  const avoided = useAvoidedAllergens();
  const paired = useBreakpoint() !== 'phone';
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
      <View style={styles.grid}>
        {section.items.map((item) => (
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
