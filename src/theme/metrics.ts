export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { iconTile: 12, control: 14, card: 16, sheet: 24, pill: 999 };

export const size = { control: 52, minTouchTarget: 44, iconTile: 36, header: 56 };

export const durationMs = { short: 150, medium: 250 };
