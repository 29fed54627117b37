export const APP_MARK: string = require('../../assets/icon.png');
