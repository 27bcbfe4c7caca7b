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

export const QUOTE_STATUS_COLORS = {
  draft: COLORS.statusGrey,
  sent: COLORS.statusBlue,
  accepted: COLORS.statusGreen,
  rejected: COLORS.danger,
};

export const QUOTE_STATUSES = Object.keys(QUOTE_STATUS_COLORS);

export const APPOINTMENT_TYPE_COLORS = {
  visit: COLORS.statusGrey,
  measuring: COLORS.statusBlue,
  delivery: COLORS.statusGreen,
};

export const APPOINTMENT_STATUS_COLORS = {
  scheduled: COLORS.statusBlue,
  overdue: COLORS.statusAmber,
  done: COLORS.statusGreen,
};
