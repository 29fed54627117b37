import type { AdminGroup } from '@cafe/contract/admin/menus';
import { combineDeclarations, type Declaration, describeWarning } from '@cafe/domain/allergens';
import type { HealthRating } from '@cafe/domain/healthy-options';

export const RATINGS: Record<HealthRating, { label: string; colour: string }> = {
  green: { label: 'Green', colour: 'green' },
  amber: { label: 'Amber', colour: 'yellow' },
  red: { label: 'Red', colour: 'red' },
};

export function describeDeclaration(declaration: Declaration): string {
  if (!declaration) return 'Allergens not declared';
  return describeWarning(combineDeclarations([declaration])).join(' ') || 'No listed allergens';
}

export function describeChoice({ minSelect, maxSelect }: AdminGroup): string {
  if (minSelect === 0) return `Optional, up to ${maxSelect}`;
  return minSelect === maxSelect ? `Choose ${minSelect}` : `Choose ${minSelect} to ${maxSelect}`;
}
