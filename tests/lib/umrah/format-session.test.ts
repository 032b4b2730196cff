import { formatSessionDates, formatStageList } from '@/lib/umrah/format-session';
import { abandonSession } from '@/lib/umrah/umrah-session';
import { getTranslator } from '@/locales/get-translator';
import { createCompletedSession, createSession } from '@/tests/support/create-umrah-session';

test('an Umrah that ends after midnight in Makkah has the new date', () => {
  const session = createCompletedSession({ startMs: Date.parse('2027-01-14T23:30:00+03:00') });

  expect(formatSessionDates(session, getTranslator('en'))).toEqual({
    hijri: '7 Sha‘ban 1448',
    gregorian: '15 January 2027',
  });
});

test('an Umrah abandoned months later keeps the date of its start', () => {
  const session = abandonSession(createSession(), Date.parse('2027-06-01T12:00:00Z'));

  expect(formatSessionDates(session, getTranslator('en')).gregorian).toBe('15 January 2027');
});

test('stages are listed with the Arabic conjunction', () => {
  expect(formatStageList(['tawaf', 'sai'], getTranslator('ar'))).toBe('الطواف والسعي');
});
