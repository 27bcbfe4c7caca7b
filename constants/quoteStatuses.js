import { COLORS } from './theme';

export const QUOTE_STATUS_COLORS = {
  draft: COLORS.statusGrey,
  sent: COLORS.statusBlue,
  accepted: COLORS.statusGreen,
  rejected: COLORS.danger,
};

export const QUOTE_STATUSES = Object.keys(QUOTE_STATUS_COLORS);
