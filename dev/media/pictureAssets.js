export const PICTURE_ASSETS = {};
