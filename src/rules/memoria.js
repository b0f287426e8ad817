import { parseISO, subDays, subMonths } from 'date-fns';
import { formatLocalDate, getLocalDate } from '../utils/dates.js';
import { collapseWhitespace } from '../utils/text.js';

const FALLBACK_DAY_COUNT = 30;

/** Returns the local dates to try, in order. subMonths clamps to the last day of a shorter month. */
export const listMemoriaDates = (localDate) => {
  const castDate = parseISO(localDate);
  return [subMonths(castDate, 1), subDays(castDate, FALLBACK_DAY_COUNT)].map(getLocalDate);
};

export const composeMemoriaText = (pages) => {
  if (pages.length === 0) {
    return 'I have turned back a month, and the leaf is bare. Nothing was written then.';
  }
  const quotations = pages.map(({ prose }) => `“${collapseWhitespace(prose)}”`);
  return [`On ${formatLocalDate(pages[0].localDate, 'd MMMM')} you wrote:`, ...quotations].join('\n');
};
