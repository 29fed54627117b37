import { type AllergenWarning, combineDeclarations, warningFor } from '@cafe/domain/allergens';
import { resolveLine } from '@cafe/domain/cart';
import { sum } from '@cafe/domain/money';
import { useMenu } from '../../state/menu';
import { useAvoidedAllergens } from '../../state/preferences';
import { type Repeatable, rebuild } from './reorder';

interface RepeatFacts {
  /** `null` unless every line can be made. */
  totalCents: number | null;
  /** What it has, by today's menu, that this person avoids. */
  concern: AllergenWarning | null;
}

export function useRepeatFacts(order: Repeatable): RepeatFacts {
  const menu = useMenu(order.cafe.id).data?.index;
  const avoided = useAvoidedAllergens();
  const lines = menu
    ? rebuild(order, menu).lines.flatMap((line) => resolveLine(menu, line) ?? [])
    : [];
  const parts = lines.flatMap(({ entry, options }) => [entry.item, ...options]);
  return {
    totalCents:
      lines.length === order.lines.length ? sum(lines.map((line) => line.totalCents)) : null,
    concern: warningFor(avoided, combineDeclarations(parts.map(({ allergens }) => allergens))),
  };
}
