import type { ValueError } from './field-error';
import { foldText, tidyText } from './text';

// Calendar dates are `YYYY-MM-DD` strings throughout, so no time zone can shift them.

export interface DateParts {
  day: string;
  month: string;
  year: string;
}

const monthNames = [
  ['ENERO', 'JANUARY'],
  ['FEBRERO', 'FEBRUARY'],
  ['MARZO', 'MARCH'],
  ['ABRIL', 'APRIL'],
  ['MAYO', 'MAY'],
  ['JUNIO', 'JUNE'],
  ['JULIO', 'JULY'],
  ['AGOSTO', 'AUGUST'],
  ['SEPTIEMBRE', 'SEPTEMBER'],
  ['OCTUBRE', 'OCTOBER'],
  ['NOVIEMBRE', 'NOVEMBER'],
  ['DICIEMBRE', 'DECEMBER'],
];

export function isCalendarDate(date: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(date)) return false;
  const { day, month, year } = splitDate(date);
  const instant = new Date(Date.UTC(Number(year), Number(month) - 1, Number(day)));
  return instant.getUTCMonth() === Number(month) - 1 && instant.getUTCDate() === Number(day);
}

export function splitDate(date: string): DateParts {
  const [year = '', month = '', day = ''] = date.split('-');
  return { day, month, year };
}

/** Joins three input boxes. `month` may be a number, or a Spanish or English name. */
export function joinDate(parts: DateParts): string {
  const day = foldText(parts.day);
  const month = convertMonthName(foldText(parts.month));
  const year = foldText(parts.year);
  return day || month || year ? `${year}-${padNumber(month)}-${padNumber(day)}` : '';
}

/** Converts a spelling with exactly one reading to ISO form; `checkDate` explains any other. */
export function tidyDate(text: string): string {
  if (isCalendarDate(text)) return text;
  const [reading, otherReading] = listReadings(text);
  return reading && !otherReading ? reading : tidyText(text);
}

export function checkDate(date: string): ValueError | null {
  if (!date) return { code: 'required' };
  if (isCalendarDate(date)) return null;
  if (listReadings(date).length > 1) return { code: 'ambiguous_date' };
  return { code: /\d{4}/.test(date) ? 'invalid_date' : 'invalid_year' };
}

/** Someone born on 29 February completes a year on 1 March of a common year. */
export function calculateAge(birthDate: string, onDate: string): number {
  const yearCount = Number(onDate.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return onDate.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}

function listReadings(text: string): string[] {
  const words = foldText(text)
    .split(' ')
    .filter((word) => word !== 'DE' && word !== 'DEL');
  if (words.length !== 3) return [];
  const [first = '', second = '', third = ''] = words;
  const candidates = [
    joinDate({ year: first, month: second, day: third }),
    joinDate({ day: first, month: second, year: third }),
    joinDate({ month: first, day: second, year: third }),
  ];
  return [...new Set(candidates.filter(isCalendarDate))];
}

function convertMonthName(month: string): string {
  if (month.length < 3) return month;
  const index = monthNames.findIndex((names) => names.some((name) => name.startsWith(month)));
  return index === -1 ? month : String(index + 1);
}

function padNumber(digits: string): string {
  return digits.length === 1 ? `0${digits}` : digits;
}
