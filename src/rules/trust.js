import { differenceInCalendarDays, differenceInHours, parseISO } from 'date-fns';
import { MAX_TRUST_LEVEL } from '../constants/limits.js';
import { getLocalDate } from '../utils/dates.js';

export const POINTS_PER_LEVEL = 10;
const SEAL_POINTS = 1;
const ANSWER_POINTS = 2;
const STREAK_POINTS = 3;
const FIRST_BONUS_STREAK_DAY = 4;
const ABSENCE_HOURS = 24;

export const INITIAL_TRUST = {
  points: 0,
  streakDays: 0,
  lastWriteDate: null,
  lastSealedAt: null,
  isFirstLineRequested: false,
};

export const getTrustLevel = ({ points }) => Math.min(MAX_TRUST_LEVEL, Math.floor(points / POINTS_PER_LEVEL));

const countDaysSinceLastWrite = ({ lastWriteDate }, now) =>
  (lastWriteDate ? differenceInCalendarDays(now, parseISO(lastWriteDate)) : Infinity);

export const getCurrentStreak = (trust, now) =>
  (Math.abs(countDaysSinceLastWrite(trust, now)) <= 1 ? trust.streakDays : 0);

export const applySeal = (trust, now) => {
  const sealedTrust = {
    ...trust,
    points: trust.points + SEAL_POINTS,
    lastSealedAt: now.toISOString(),
    isFirstLineRequested: false,
  };
  // -1 occurs after travelling west across midnight, into a day that was already counted.
  if ([0, -1].includes(countDaysSinceLastWrite(trust, now))) {
    return sealedTrust;
  }
  const streakDays = getCurrentStreak(trust, now) + 1;
  const bonusPoints = streakDays >= FIRST_BONUS_STREAK_DAY ? STREAK_POINTS : 0;
  return { ...sealedTrust, points: sealedTrust.points + bonusPoints, streakDays, lastWriteDate: getLocalDate(now) };
};

export const applyAnsweredQuestion = (trust) => ({ ...trust, points: trust.points + ANSWER_POINTS });

export const isFirstLineDue = ({ lastSealedAt, isFirstLineRequested }, now) =>
  lastSealedAt !== null && !isFirstLineRequested && differenceInHours(now, lastSealedAt) >= ABSENCE_HOURS;
