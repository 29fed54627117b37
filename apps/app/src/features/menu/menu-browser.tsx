import type { DietaryTag, Menu } from '@cafe/domain/menu';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { announce } from '../../platform/accessibility';
import { useOnline } from '../../state/online';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { EmptyState, OfflineNotice } from '../../ui/states';
import { SPACE } from '../../ui/tokens';
import { CategoryChips } from './category-chips';
import { FiltersDialog } from './filters-dialog';
import { MenuHeader } from './menu-header';
import { MenuSection } from './menu-section';
import { firstItems, menuSections, nearbyCategories } from './sections';
import type { CafeVisit } from './use-cafe-visit';
import { useSectionScroll } from './use-section-scroll';

/** Enough to fill a window. The rest of a long menu follows without holding up the first paint. */
const ITEMS_AT_FIRST = 10;
const CHIPS_PLACE = [1];

interface MenuBrowserProps {
  menu: Menu & { cafeId: string };
  visit: CafeVisit;
  banners: ReactNode;
}

export function MenuBrowser({ menu, visit, banners }: MenuBrowserProps): ReactElement {
  const online = useOnline();
  const [search, setSearch] = useState('');
  const [diets, setDiets] = useState<DietaryTag[]>([]);
  const [filtering, setFiltering] = useState(false);
  const matching = useMemo(() => menuSections(menu, search, diets), [menu, search, diets]);
  const opening = useMemo(() => firstItems(matching, ITEMS_AT_FIRST), [matching]);
  const sections = useDeferredValue(matching, opening);
  const scroll = useSectionScroll(matching.map(({ category }) => category.id));
  const drawn = nearbyCategories(matching, useDeferredValue(scroll.current));

  const narrowed = search.trim() !== '' || diets.length > 0;
  const found = matching.flatMap(({ items }) => items).length;
  useEffect(() => {
    if (narrowed) announce(`${found} found`);
  }, [narrowed, found]);

  return (
    <View style={styles.fill}>
      <ScrollView
        {...scroll.props}
        stickyHeaderIndices={CHIPS_PLACE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Stack gap="sm" style={styles.top} onLayout={scroll.measureTop}>
          <MenuHeader
            cafeId={menu.cafeId}
            visit={visit}
            search={search}
            onSearch={setSearch}
            onFilter={() => setFiltering(true)}
          />
          {!online && (
            <OfflineNotice message="This is the menu as last seen. You can order once you reconnect." />
          )}
          {diets.length > 0 && (
            <Notice
              tone="primary"
              icon={SlidersHorizontal}
              message={`Only ${diets.join(', ')}`}
              action={{ label: 'Show all', onPress: () => setDiets([]) }}
            />
          )}
          {search === '' && banners}
        </Stack>
        <CategoryChips sections={matching} current={scroll.current} onChoose={scroll.jumpTo} />
        {sections.map((section) => (
          <View key={section.category.id} onLayout={scroll.measureSection(section.category.id)}>
            <MenuSection
              cafeId={menu.cafeId}
              section={section}
              drawn={drawn.has(section.category.id)}
              pickupMinute={visit.pickup?.minuteOfDay ?? null}
            />
          </View>
        ))}
        {sections.length === 0 && (
          <EmptyState
            icon={SearchX}
            title={narrowed ? 'Nothing matches' : 'Nothing on this menu yet'}
            message={narrowed ? 'Try another word, or fewer filters.' : 'Try another cafe.'}
          />
        )}
      </ScrollView>
      {filtering && (
        <FiltersDialog diets={diets} onChange={setDiets} onClose={() => setFiltering(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: SPACE.lg },
  top: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
});
