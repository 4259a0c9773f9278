import fc from 'fast-check';
import { expect, test } from 'vitest';
import { propertyOptions } from '../../test/fixtures';
import { calculateAge, checkDate, joinDate, splitDate, tidyDate } from './calendar-date';

test.each([
  '1955-3-17',
  '1955/03/17',
  '17/03/1955',
  '3/17/1955',
  '17 de marzo de 1955',
  'March 17, 1955',
  ' 17.MAR.1955 ',
])('%s is read as 17 March 1955', (text) => {
  expect(tidyDate(text)).toBe('1955-03-17');
});

test.each([
  ['', 'required'],
  ['04/12/1962', 'ambiguous_date'],
  ['1990-02-30', 'invalid_date'],
  ['1900-02-29', 'invalid_date'],
  ['17/03/55', 'invalid_year'],
])('the date "%s" is refused as %s', (text, code) => {
  expect(checkDate(tidyDate(text))).toEqual({ code });
});

test('the month box takes a name', () => {
  expect(joinDate({ day: '4', month: 'dic', year: '1962' })).toBe('1962-12-04');
});

test('three empty boxes are an empty date', () => {
  expect(joinDate({ day: '', month: ' ', year: '' })).toBe('');
});

test('age rises on the birthday, not the day before', () => {
  expect(calculateAge('2009-06-06', '2027-06-06')).toBe(18);
  expect(calculateAge('2009-06-07', '2027-06-06')).toBe(17);
});

test('every real date survives being split into boxes and joined', () => {
  const dates = fc.date({
    min: new Date('1900-01-01'),
    max: new Date('2099-12-31'),
    noInvalidDate: true,
  });
  const property = fc.property(dates, (instant) => {
    const date = instant.toISOString().slice(0, 10);
    expect(joinDate(splitDate(date))).toBe(date);
    expect(checkDate(date)).toBeNull();
  });
  fc.assert(property, propertyOptions);
});
