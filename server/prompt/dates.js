import { millisecondsInDay } from 'date-fns/constants';

// A "wall-clock date" is a Date whose UTC fields are the user's local time, so the server's time zone has no effect.

const UTC_OFFSET = /(?:Z|[+-]\d\d:\d\d)$/;
const DATE_TIME_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'full', timeStyle: 'short', timeZone: 'UTC' });
const WEEKDAY_FORMAT = new Intl.DateTimeFormat('en-GB', { weekday: 'long', timeZone: 'UTC' });

const parseWallClockDate = (localTime) => new Date(`${localTime.replace(UTC_OFFSET, '')}Z`);

const getUtcOffsetMs = (localTime) =>
  (UTC_OFFSET.test(localTime) ? parseWallClockDate(localTime) - new Date(localTime) : 0);

const getDayNumber = (wallClockDate) => Math.floor(wallClockDate / millisecondsInDay);

export const formatLocalTime = (localTime) => DATE_TIME_FORMAT.format(parseWallClockDate(localTime));

/** Returns the age of `createdAt` in the user's calendar days, such as "3 days ago, on a Tuesday". */
export const describeAge = (createdAt, localTime) => {
  const createdDate = new Date(Date.parse(createdAt) + getUtcOffsetMs(localTime));
  const dayCount = getDayNumber(parseWallClockDate(localTime)) - getDayNumber(createdDate);
  if (dayCount <= 0) {
    return 'today';
  }
  return dayCount === 1 ? 'yesterday' : `${dayCount} days ago, on a ${WEEKDAY_FORMAT.format(createdDate)}`;
};
