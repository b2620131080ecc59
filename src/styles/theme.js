export const colors = {
  background: '#121212',
  surface: '#222222',
  surfaceElevated: '#2B2B2B',
  viewerBackground: '#06100A',
  border: 'rgba(255, 255, 255, 0.08)',
  outline: 'rgba(243, 239, 224, 0.45)',
  scrim: 'rgba(0, 0, 0, 0.64)',
  overlay: 'rgba(6, 16, 10, 0.76)',
  text: '#F3EFE0',
  textSecondary: 'rgba(243, 239, 224, 0.68)',
  onAccent: '#06100A',
  accent: '#25C088',
  highlight: '#59E480',
  accentTint: 'rgba(37, 192, 136, 0.16)',
  keep: '#95F4B0',
  trash: '#FF9D76',
  trashTint: 'rgba(255, 157, 118, 0.14)',
  danger: '#EB5454',
  // `danger` is below 4.5:1 as text on a card.
  dangerText: '#FF8A8A',
  dangerTint: 'rgba(235, 84, 84, 0.16)',
  pro: '#FFD743',
  proTint: 'rgba(255, 215, 67, 0.14)',
};

/** Foreground and background of icons, badges and banners, by meaning. */
export const tones = {
  neutral: {color: colors.text, tint: colors.surfaceElevated},
  accent: {color: colors.accent, tint: colors.accentTint},
  trash: {color: colors.trash, tint: colors.trashTint},
  danger: {color: colors.dangerText, tint: colors.dangerTint},
  pro: {color: colors.pro, tint: colors.proTint},
  overlay: {color: colors.text, tint: colors.overlay},
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {
  thumbnail: 12,
  control: 16,
  card: 24,
  swipeCard: 32,
  pill: 999,
};

export const sizes = {
  touchTarget: 48,
  button: 52,
  tabBar: 60,
  icon: 24,
  gridGap: 2,
};

export const durations = {exitMs: 190, fadeInMs: 240};

export const PRESSED_OPACITY = 0.7;

export const typography = {
  display: {fontSize: 44, lineHeight: 54, weight: 'Bold'},
  title: {fontSize: 28, lineHeight: 36, weight: 'Bold'},
  subtitle: {fontSize: 22, lineHeight: 29, weight: 'Bold'},
  heading: {fontSize: 18, lineHeight: 25, weight: 'SemiBold'},
  label: {fontSize: 15, lineHeight: 22, weight: 'SemiBold'},
  body: {fontSize: 15, lineHeight: 22, weight: 'Regular'},
  footnote: {fontSize: 13, lineHeight: 19, weight: 'Regular'},
  caption: {fontSize: 12, lineHeight: 16, weight: 'Medium'},
  badge: {fontSize: 12, lineHeight: 16, weight: 'SemiBold'},
};
