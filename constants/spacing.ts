export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADII = { sheet: 28, card: 20, key: 16, button: 14, badge: 10 } as const;

export const MIN_TARGET_SIZE = 44;
export const MIN_KEY_SIZE = 56;
export const MAX_CONTENT_WIDTH = 640;
