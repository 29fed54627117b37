import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { makeStyles, useBreakpoint } from '../../ui/theme';
import { SPACE, TARGET } from '../../ui/tokens';
import type { Section } from './sections';

interface CategoryChipsProps {
  sections: readonly Section[];
  current: string | undefined;
  onChoose: (categoryId: string) => void;
}

export function CategoryChips({ sections, current, onChoose }: CategoryChipsProps): ReactElement {
  const styles = useStyles();
  // A mouse cannot swipe, so a computer wraps the chips instead.
  const wrap = useBreakpoint() === 'computer';
  const scroll = useRef<ScrollView>(null);
  const row = useRef<View>(null);
  const chips = useRef(new Map<string | undefined, View | null>());
  useEffect(() => {
    if (!row.current) return;
    chips.current.get(current)?.measureLayout(row.current, (x) => {
      scroll.current?.scrollTo({ x: Math.max(0, x - TARGET.staff), animated: false });
    });
  }, [current]);

  const list = sections.length > 0 && (
    <View ref={row}>
      <Row role="tablist" aria-label="Categories" gap="sm" wrap={wrap} style={styles.chips}>
        {sections.map(({ category: { id, name } }) => (
          <Chip
            key={id}
            ref={(chip) => void chips.current.set(id, chip)}
            role="tab"
            label={name}
            selected={id === current}
            onPress={() => onChoose(id)}
          />
        ))}
      </Row>
    </View>
  );
  return (
    <View style={styles.bar}>
      {wrap ? (
        list
      ) : (
        <ScrollView
          ref={scroll}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          {list}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.page },
  chips: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
}));
