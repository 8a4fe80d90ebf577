export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

/** The horizontal inset of every screen and sheet. */
export const GUTTER = spacing.xl;

export const radii = { field: 14, card: 20, sheet: 28, round: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, row: 60, tabBar: 64, timeChip: 60 } as const;
