export const SCREEN_MARGIN = 16;
export const GAP = 12;
export const CARD_RADIUS = 20;
export const BUTTON_RADIUS = 16;
export const BUTTON_HEIGHT = 54;
export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 200;
