export const FREE_ITEM_PICTURE = '/free-item.svg';
