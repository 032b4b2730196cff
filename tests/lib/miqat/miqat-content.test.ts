import { getSourceLabel } from '@/lib/content/sources';
import { MIQAT_CONTENT } from '@/lib/miqat/miqat-content';

test('the five miqats are listed', () => {
  expect(MIQAT_CONTENT.miqats.map(({ id }) => id)).toEqual([
    'dhul-hulayfah',
    'al-juhfah',
    'qarn-al-manazil',
    'yalamlam',
    'dhat-irq',
  ]);
});

test.each([{ id: 'miqats', sourceIds: MIQAT_CONTENT.miqatSourceIds }, ...MIQAT_CONTENT.rulings])(
  '$id has a source label',
  ({ sourceIds }) => {
    expect(getSourceLabel(sourceIds, 'ar')).not.toBe('');
  },
);
