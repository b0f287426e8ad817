import { add, addDays, addWeeks, addYears, endOfDay, endOfISOWeek, endOfMonth, nextDay } from 'date-fns';
import { memoizeByObject } from '../../utils/memoizeByObject.js';
import { collapseWhitespace } from '../../utils/text.js';

const WEEKDAY_PREFIXES = ['sun', 'mon', 'tues', 'wednes', 'thurs', 'fri', 'satur'];
const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');
const MONTH_ABBREVIATIONS = [...MONTH_NAMES.map((name) => name.slice(0, 3)), 'sept'];
const MONTH = `(${[...MONTH_NAMES, ...MONTH_ABBREVIATIONS].join('|')})`;
const DAY = '(\\d\\d?)(?:st|nd|rd|th)?';
const COUNT_BY_WORD = { a: 1, one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, ten: 10 };

const RECURRENCE_PATTERN = /\b(every|each|usually|always)\b/;
const PAST_TENSE_PATTERN = /^(i |the keeper )?\w+[^e]ed\b|\b(was|were|had|went|died|broke|met|saw|lost|won|left|began|since|ago|last)\b/;
const PLAN_PATTERN = /\b(will|booked|planned|scheduled|invited|promised|agreed|worried|excited|scared)\b/;

const getWeekdayEnd = (referenceDate, nextModifier, weekdayPrefix) => {
  const weekdayIndex = WEEKDAY_PREFIXES.indexOf(weekdayPrefix);
  const isToday = !nextModifier && referenceDate.getDay() === weekdayIndex;
  return endOfDay(isToday ? referenceDate : nextDay(referenceDate, weekdayIndex));
};

/** Without `day`, returns the end of the month. Without `year`, returns the next occurrence. */
const getCalendarDateEnd = (referenceDate, { month, day, year }) => {
  const monthIndex = MONTH_NAMES.findIndex((name) => name.startsWith(month));
  const date = new Date(Number(year ?? referenceDate.getFullYear()), monthIndex, Number(day ?? 1));
  const end = day ? endOfDay(date) : endOfMonth(date);
  return !year && end < referenceDate ? addYears(end, 1) : end;
};

// Most specific first. `getEnd` takes the reference date and the pattern's groups. A month needs a day number or a
// preposition, because April, May and June are also names.
const DATE_FORMATS = [
  {
    pattern: new RegExp(`\\b${DAY} (?:of )?${MONTH}\\b(?:,? (\\d{4}))?`),
    getEnd: (referenceDate, day, month, year) => getCalendarDateEnd(referenceDate, { month, day, year }),
  },
  {
    pattern: new RegExp(`\\b${MONTH} ${DAY}\\b(?:,? (\\d{4}))?`),
    getEnd: (referenceDate, month, day, year) => getCalendarDateEnd(referenceDate, { month, day, year }),
  },
  { pattern: new RegExp(`\\b(next )?(${WEEKDAY_PREFIXES.join('|')})day\\b`), getEnd: getWeekdayEnd },
  { pattern: /\btomorrow\b/, getEnd: (referenceDate) => endOfDay(addDays(referenceDate, 1)) },
  { pattern: /\b(?:today|tonight|this afternoon|this evening)\b/, getEnd: endOfDay },
  {
    pattern: new RegExp(`\\bin (\\d\\d?|${Object.keys(COUNT_BY_WORD).join('|')}) (day|week|month)s?\\b`),
    getEnd: (referenceDate, count, unit) =>
      endOfDay(add(referenceDate, { [`${unit}s`]: COUNT_BY_WORD[count] ?? Number(count) })),
  },
  { pattern: /\bthis week(?:end)?\b/, getEnd: endOfISOWeek },
  { pattern: /\bnext week(?:end)?\b/, getEnd: (referenceDate) => endOfISOWeek(addWeeks(referenceDate, 1)) },
  { pattern: /\bnext month\b/, getEnd: (referenceDate) => endOfMonth(add(referenceDate, { months: 1 })) },
  {
    pattern: new RegExp(`\\b(?:in|this|next) ${MONTH}\\b(?: (\\d{4}))?`),
    getEnd: (referenceDate, month, year) => getCalendarDateEnd(referenceDate, { month, year }),
  },
];

const normaliseFact = (fact) => collapseWhitespace(fact).toLowerCase();

const findDateFormat = (text) => DATE_FORMATS.find(({ pattern }) => pattern.test(text));

const isUpcoming = (text) =>
  !RECURRENCE_PATTERN.test(text) && (PLAN_PATTERN.test(text) || !PAST_TENSE_PATTERN.test(text));

export const mentionsDate = (fact) => findDateFormat(normaliseFact(fact)) !== undefined;

/**
 * Returns the end of the local day, week or month of the one-off event that was upcoming at `memory.createdAt`, or
 * null when the fact describes none.
 */
export const getEventEnd = memoizeByObject(({ fact, createdAt }) => {
  const text = normaliseFact(fact);
  const dateFormat = findDateFormat(text);
  if (!dateFormat || !isUpcoming(text)) {
    return null;
  }
  const [, ...groups] = text.match(dateFormat.pattern);
  return dateFormat.getEnd(new Date(createdAt), ...groups);
});
