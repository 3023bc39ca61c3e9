/** The hero's height below the status bar, including the part that the body covers. */
export const HERO_HEIGHT = 220;
export const BODY_OVERLAP = 40;
