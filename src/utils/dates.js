import { format, parseISO } from 'date-fns';

// A "local date" is a yyyy-MM-dd string. It names a calendar day and does not change with the time zone.

export const getLocalDate = (instant) => format(instant, 'yyyy-MM-dd');

export const getLocalTime = (instant) => format(instant, 'HH:mm');

export const getMonthKey = (localDate) => localDate.slice(0, 7);

export const formatLocalDate = (localDate, pattern = 'EEEE d MMMM') => format(parseISO(localDate), pattern);

export const formatLocalTime = (localTime) => format(parseISO(`2000-01-15T${localTime}`), 'h:mm a');
