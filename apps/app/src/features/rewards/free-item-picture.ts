export const FREE_ITEM_PICTURE: string = require('../../../public/free-item.svg');
