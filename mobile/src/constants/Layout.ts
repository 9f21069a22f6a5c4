/** Spacing, radii and control sizes, in density-independent pixels. */
export const Spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, side: 24, section: 32 } as const;

export const Radii = {
  lane: 2,
  mark: 3,
  checkbox: 6,
  photo: 6,
  card: 10,
  control: 10,
  button: 12,
  sheet: 24,
  pill: 999,
} as const;

export const Sizes = {
  hairline: 1,
  touch: 44,
  row: 52,
  button: 52,
  chip: 32,
  tabBar: 56,
  checkbox: 20,
  avatar: 26,
  photo: 76,
} as const;

export const IconSizes = { bar: 22, row: 18, inline: 14 } as const;
export const ICON_STROKE_WIDTH = 1.6;

export const PRESSED_OPACITY = 0.55;
export const MOTION_DURATION_MS = 180;

/** Caps the font scale of text in a fixed grid, such as the tab bar and calendar cells. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
