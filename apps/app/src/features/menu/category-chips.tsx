import type { Category } from '@cafe/domain/menu';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { makeStyles, useBreakpoint } from '../../ui/theme';
import { SPACE, TARGET } from '../../ui/tokens';
import type { Section } from './sections';

const CHIPS_A_WINDOW = 6;
const MOST_WRAPPED = 12;

interface CategoryChipsProps {
  sections: readonly Section[];
  /** Otherwise those beyond the edge of the window are left out. */
  whole: boolean;
  current: string | undefined;
  onChoose: (categoryId: string) => void;
}

export function CategoryChips(props: CategoryChipsProps): ReactElement {
  const { sections, whole, current, onChoose } = props;
  const styles = useStyles();
  // A mouse cannot swipe, so a computer wraps the chips, or has a scroll bar if they would hide the menu.
  const computer = useBreakpoint() === 'computer';
  const wrap = computer && sections.length <= MOST_WRAPPED;
  const scroll = useRef<ScrollView>(null);
  const row = useRef<View>(null);
  const chips = useRef(new Map<string | undefined, View | null>());
  useEffect(() => {
    if (!row.current) return;
    chips.current.get(current)?.measureLayout(row.current, (x) => {
      scroll.current?.scrollTo({ x: Math.max(0, x - TARGET.staff), animated: false });
    });
  }, [current]);

  const shown = whole || computer ? sections : sections.slice(0, CHIPS_A_WINDOW);
  const list = sections.length > 0 && (
    <View ref={row}>
      <Row role="tablist" aria-label="Categories" gap="sm" wrap={wrap} style={styles.chips}>
        {shown.map(({ category }) => (
          <CategoryChip
            key={category.id}
            category={category}
            selected={category.id === current}
            views={chips.current}
            onChoose={onChoose}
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
          showsHorizontalScrollIndicator={computer}
          keyboardShouldPersistTaps="handled"
        >
          {list}
        </ScrollView>
      )}
    </View>
  );
}

interface CategoryChipProps {
  category: Category;
  selected: boolean;
  views: Map<string | undefined, View | null>;
  onChoose: (categoryId: string) => void;
}

const CategoryChip = memo(function CategoryChip(props: CategoryChipProps): ReactElement {
  const { category, selected, views, onChoose } = props;
  return (
    <Chip
      ref={(view) => void views.set(category.id, view)}
      role="tab"
      label={category.name}
      selected={selected}
      onPress={() => onChoose(category.id)}
    />
  );
});

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.page },
  chips: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
}));
