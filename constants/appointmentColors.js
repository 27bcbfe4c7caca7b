import { COLORS } from './theme';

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
