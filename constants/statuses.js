import { COLORS } from './theme';

// In the order in which a project advances.
export const PROJECT_STATUSES = [
  'draft',
  'measured',
  'designed',
  'quoted',
  'approved',
  'delivered',
];

export const PROJECT_STATUS_COLORS = {
  draft: COLORS.statusGrey,
  measured: COLORS.statusBlue,
  designed: COLORS.statusBlue,
  quoted: COLORS.statusAmber,
  approved: COLORS.statusGreen,
  delivered: COLORS.statusGreen,
};

export const SUBSCRIPTION_STATUS_COLORS = {
  active: COLORS.statusGreen,
  unconfirmed: COLORS.statusAmber,
  expired: COLORS.statusGrey,
  none: COLORS.statusGrey,
};
