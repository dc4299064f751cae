export const colors = {
  primary: '#2C3D5B',
  primaryRaised: '#41547A',
  text: '#1E2B4F',
  textSecondary: '#5A6478',
  white: '#FFFFFF',
  page: '#F4F6FA',
  chip: '#F4F4F4',
  divider: '#E5EAF2',
  border: '#7C8594',
  bubble: '#E9F1FF',
  accent: '#FFD700',
  highlight: '#FFF8D1',
  errorOnPrimary: '#FFC9C4',
  translucentWhite: 'rgba(255, 255, 255, 0.14)',
  backdrop: 'rgba(16, 22, 40, 0.55)',
  transparent: 'transparent',
};

export const tones = {
  neutral: {color: colors.textSecondary, tint: colors.chip},
  success: {color: '#2E7D32', tint: '#E6F3E7'},
  error: {color: '#C62828', tint: '#FDEAEA'},
  warning: {color: '#A85B00', tint: '#FDF0DC'},
  information: {color: '#1565C0', tint: colors.bubble},
};

/** The colors of text and controls on each of the two backgrounds. */
export const palettes = {
  light: {
    background: colors.page,
    text: colors.text,
    secondaryText: colors.textSecondary,
    errorText: tones.error.color,
    row: colors.white,
    input: colors.page,
    inputBorder: colors.border,
    chip: colors.divider,
    control: colors.primary,
    controlText: colors.white,
  },
  primary: {
    background: colors.primary,
    text: colors.white,
    secondaryText: colors.divider,
    errorText: colors.errorOnPrimary,
    row: colors.primaryRaised,
    input: colors.primaryRaised,
    inputBorder: colors.primaryRaised,
    chip: colors.primaryRaised,
    control: colors.white,
    controlText: colors.primary,
  },
};

export const typography = {
  display: {fontSize: 28, fontWeight: '700'},
  title: {fontSize: 22, fontWeight: '700'},
  dialogTitle: {fontSize: 20, fontWeight: '700'},
  heading: {fontSize: 18, fontWeight: '600'},
  button: {fontSize: 17, fontWeight: '700'},
  rowTitle: {fontSize: 16, fontWeight: '600'},
  input: {fontSize: 16},
  label: {fontSize: 15, fontWeight: '700'},
  body: {fontSize: 15},
  chip: {fontSize: 14, fontWeight: '600'},
  detail: {fontSize: 13},
  captionBold: {fontSize: 12, fontWeight: '700'},
  caption: {fontSize: 12},
  tab: {fontSize: 11, fontWeight: '600'},
};

export const spacing = {xxs: 2, xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32};

export const radii = {
  bubbleTail: 5,
  sm: 8,
  md: 12,
  row: 14,
  lg: 16,
  xl: 20,
  header: 25,
  panel: 32,
  hero: 35,
  pill: 999,
};

export const sizes = {touchTarget: 44, input: 48, tabBar: 60};

export const shadow = {boxShadow: '0px 2px 4px rgba(0, 0, 0, 0.1)'};
