import { convertToHijri } from '@/lib/hijri/convert-to-hijri';
import { formatClockTime } from '@/lib/time/format-clock-time';
import { formatGregorianDate, formatHijriDate, formatWeekday } from '@/lib/time/format-date';
import { formatCountdown, formatDuration } from '@/lib/time/format-duration';
import { MS_PER_MINUTE } from '@/lib/time/units';
import { getTranslator } from '@/locales/get-translator';

const arabic = getTranslator('ar');

test.each([
  ['18:00', false, 'en', '6:00 PM'],
  ['18:00', false, 'ar', '6:00 م'],
  ['00:14', false, 'en', '12:14 AM'],
  ['12:30', false, 'en', '12:30 PM'],
  ['05:41', true, 'ar', '05:41'],
  ['00:00', true, 'en', '00:00'],
])('%s in Makkah (24-hour clock: %s, %s) reads "%s"', (time, uses24HourClock, language, expected) => {
  const clockFormat = { tz: 'Asia/Riyadh', uses24HourClock, t: getTranslator(language) };

  expect(formatClockTime(Date.parse(`2027-01-15T${time}+03:00`), clockFormat)).toBe(expected);
});

test('the Gregorian date stays Gregorian, with Western digits, in Arabic', () => {
  expect(formatGregorianDate('2027-02-07', arabic)).toBe('7 فبراير 2027');
});

test('7 February 2027 reads as 30 Sha‘ban 1448', () => {
  expect(formatHijriDate(convertToHijri('2027-02-07'), arabic)).toBe('30 شعبان 1448');
});

test('15 January 2027 is named Friday', () => {
  expect(formatWeekday('2027-01-15', arabic)).toBe('الجمعة');
});

test.each([
  [0.5, 'ar', 'أقل من دقيقة'],
  [2, 'ar', 'دقيقتين'],
  [10, 'ar', '10 دقائق'],
  [15, 'ar', '15 دقيقة'],
  [102, 'ar', 'ساعة و42 دقيقة'],
  [120, 'ar', 'ساعتين'],
  [181, 'ar', '3 ساعات ودقيقة'],
  [102.9, 'en', '1 hour 42 minutes'],
  [2890, 'en', '48 hours 10 minutes'],
  [84_959, 'en', '58 days'],
  [4320, 'ar', '3 أيام'],
])('%d minutes in %s read "%s"', (minuteCount, language, expected) => {
  expect(formatDuration(minuteCount * MS_PER_MINUTE, getTranslator(language))).toBe(expected);
});

test.each([
  [6_128_000, '1:42:08'],
  [1, '0:00:01'],
  [0, '0:00:00'],
  [-5000, '0:00:00'],
])('a countdown of %d ms reads %s', (durationMs, expected) => {
  expect(formatCountdown(durationMs)).toBe(expected);
});
