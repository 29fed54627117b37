/** For the names of items, categories, option groups and options. */
export const MAX_MENU_NAME_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 500;

/** An item costs from 0 to this. An option may add or take off as much. */
export const MAX_PRICE_CENTS = 100_000;
export const MAX_KILOJOULES = 50_000;

export const MAX_GROUPS_PER_ITEM = 20;
export const MAX_OPTIONS_PER_GROUP = 50;
