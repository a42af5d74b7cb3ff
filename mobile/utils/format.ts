import { formatArea } from '@lotline/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { AREA_UNIT_LABELS } from '@/constants/labels';

const RELATIVE_DAY_LABELS = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

export function formatDay(time: number, now: number): string {
  return (
    RELATIVE_DAY_LABELS.get(differenceInCalendarDays(time, now)) ??
    format(time, isSameYear(time, now) ? 'EEE, MMM d' : 'MMM d, yyyy')
  );
}

export function formatTime(time: number): string {
  return format(time, 'p');
}

/** A date without a time of day is stored as the last millisecond of that local day. */
export function hasTimeOfDay(time: number): boolean {
  return time !== endOfDay(time).getTime();
}

export function formatDateTime(time: number, now: number): string {
  return hasTimeOfDay(time) ? `${formatDay(time, now)}, ${formatTime(time)}` : formatDay(time, now);
}

/** `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatLotSize(areaSqm: number): string {
  const { text, unit } = formatArea(areaSqm);
  return text === '1' && unit === 'acres' ? '1 acre' : `${text} ${AREA_UNIT_LABELS[unit].label}`;
}

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
