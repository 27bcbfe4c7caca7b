export const COLORS = {
  navigation: '#1E2A38',
  navigationActive: '#39434F',
  onNavigation: '#FFFFFF',
  onNavigationMuted: '#C3CBD6',
  screen: '#F6F8FB',
  card: '#FFFFFF',
  subtle: '#F8FAFC',
  tableHeader: '#F1F5F9',
  border: '#E2E8F0',
  controlBorder: '#CBD5E1',
  overlay: 'rgba(0, 0, 0, 0.35)',
  text: '#0F172A',
  sectionText: '#334155',
  secondaryText: '#64748B',
  primary: '#2D3A4B',
  onPrimary: '#FFFFFF',
  save: '#15803D',
  danger: '#B91C1C',
  dangerSurface: '#FEF2F2',
  dangerBorder: '#FECACA',
  selection: '#2563EB',
  selectionSurface: '#EFF6FF',
  selectionBorder: '#BFDBFE',
  statusGreen: '#065F46',
  statusBlue: '#1D4ED8',
  statusAmber: '#92400E',
  statusGrey: '#374151',
  warningSurface: '#FFFBEB',
  warningBorder: '#FDE68A',
  banding: '#D97706',
};

export const FINISH_COLORS = {
  white: '#F8FAFC',
  coloured: '#8FA8A0',
  woodgrain: '#C9A27A',
  metal: '#94A3B8',
};

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
};

export const FONT_SIZES = {
  headline: 28,
  total: 22,
  title: 17,
  body: 15,
  secondary: 13,
  caption: 12,
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { control: 6, card: 8 };

export const TOUCH_TARGET_SIZE = 44;

// A touch this soon after the previous one, and this close to it in points, is a double tap.
export const DOUBLE_TAP_INTERVAL_MS = 350;
export const DOUBLE_TAP_RADIUS = 24;
