import { differenceInCalendarDays, differenceInCalendarMonths, isSameYear, parseISO } from 'date-fns';
import { formatLocalDate } from '../../utils/dates.js';
import { formatCount } from '../../utils/text.js';

const TITLE_BY_DAY_OFFSET = ['Today', 'Yesterday'];
const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

/** Returns {title, subtitle}. Both arguments are local dates, and `localDate` can follow `today` after travel. */
export const getDayHeading = (localDate, today) => {
  const dayOffset = differenceInCalendarDays(parseISO(today), parseISO(localDate));
  if (TITLE_BY_DAY_OFFSET[dayOffset]) {
    return { title: TITLE_BY_DAY_OFFSET[dayOffset], subtitle: formatLocalDate(localDate) };
  }
  const weekday = formatLocalDate(localDate, 'EEEE');
  const date = formatLocalDate(localDate, isSameYear(parseISO(today), parseISO(localDate)) ? 'd MMMM' : 'd MMMM yyyy');
  const isInPastWeek = dayOffset > 0 && dayOffset < DAYS_PER_WEEK;
  return isInPastWeek ? { title: weekday, subtitle: date } : { title: date, subtitle: weekday };
};

export const describeArchiveSize = ({ pageCount, firstMonthKey }, today) => {
  if (pageCount === 0) {
    return 'No pages yet.';
  }
  const isInPastYear = differenceInCalendarMonths(parseISO(today), parseISO(firstMonthKey)) < MONTHS_PER_YEAR;
  return `${formatCount(pageCount, 'page')} since ${formatLocalDate(firstMonthKey, isInPastYear ? 'MMMM' : 'MMMM yyyy')}.`;
};
