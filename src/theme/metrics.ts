export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radii = { tile: 12, button: 14, card: 16, bubble: 20, sheet: 28, full: 999 } as const;

export const touchTargets = { regular: 60, callControl: 72, large: 84 } as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

export const ANIMATION_DURATION_MS = 200;

/** Limits the line length on tablets and desktops. */
export const MAX_CONTENT_WIDTH = 560;
