import type { Declaration } from '@cafe/domain/allergens';
import type { HealthRating } from '@cafe/domain/healthy-options';
import type { DatedHours, Period, WeeklyPeriod } from '@cafe/domain/hours';
import type { DietaryTag } from '@cafe/domain/menu';
import type { RewardRules } from '@cafe/domain/rewards';
import type { Generated, GeneratedAlways } from 'kysely';
import type { DefaultedJson, Json, NullableJson } from '../columns';

export interface CatalogueTables {
  site: {
    singleton: GeneratedAlways<boolean>;
    mode: 'demo' | 'live';
    signingKey: string;
    version: Generated<number>;
    name: string;
    legalName: Generated<string>;
    abn: Generated<string>;
    contact: Generated<string>;
    timeZone: string;
    privacyNotice: Generated<string>;
    topUpAmountsCents: number[];
    balanceCapCents: number;
    rewardRules: Json<RewardRules>;
  };
  paypalHost: { singleton: GeneratedAlways<boolean>; host: string };
  cafes: {
    id: string;
    version: Generated<number>;
    menuVersion: Generated<number>;
    sortOrder: number;
    name: string;
    locationHint: string;
    hours: Json<WeeklyPeriod[]>;
    exceptions: DefaultedJson<DatedHours[]>;
    prepMinutesBase: number;
    minutesPerOrder: Generated<number>;
    slotCap: number | null;
    isOpen: Generated<boolean>;
    pausedUntil: Date | null;
    delayMinutes: Generated<number>;
    delayUntil: Date | null;
  };
  images: { id: string; small: Uint8Array; large: Uint8Array; unusedSince: Date | null };
  categories: {
    id: string;
    cafeId: string;
    version: Generated<number>;
    sortOrder: number;
    name: string;
    servingHours: NullableJson<Period>;
    archived: Generated<boolean>;
  };
  optionGroups: {
    id: string;
    cafeId: string;
    version: Generated<number>;
    name: string;
    minSelect: number;
    maxSelect: number;
    archived: Generated<boolean>;
  };
  options: Sellable & {
    groupId: string;
    priceDeltaCents: number;
    preselected: Generated<boolean>;
  };
  menuItems: Sellable & {
    cafeId: string;
    categoryId: string;
    version: Generated<number>;
    description: Generated<string>;
    priceCents: number;
    imageId: string | null;
    optionGroupIds: Generated<string[]>;
    gstFree: Generated<boolean>;
    rewardEligible: Generated<boolean>;
    dietaryTags: Generated<DietaryTag[]>;
    kilojoules: number | null;
    healthRating: HealthRating | null;
  };
}

interface Sellable {
  id: string;
  sortOrder: number;
  name: string;
  soldOut: Generated<boolean>;
  /** When it comes back by itself; `null` is not until someone turns it back on. */
  soldOutUntil: Date | null;
  allergens: NullableJson<NonNullable<Declaration>>;
  archived: Generated<boolean>;
}
