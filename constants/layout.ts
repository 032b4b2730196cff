export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { iconButton: 14, button: 16, card: 20, hero: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

export const DISABLED_OPACITY = 0.45;

export const PRESS_SPRING = { damping: 18, stiffness: 240, mass: 0.7 } as const;
