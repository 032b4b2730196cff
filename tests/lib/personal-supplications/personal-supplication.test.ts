import {
  countCharacters,
  createDraft,
  hasUnsavedChanges,
  isDraftValid,
} from '@/lib/personal-supplications/personal-supplication';

const SAVED = { id: '1', text: 'Good health', personName: 'Amina', createdAtMs: 0 };

test.each([
  ['2000 characters', { text: 'ا'.repeat(2000) }, true],
  ['2000 characters and outer spaces', { text: ` ${'ا'.repeat(2000)}\n` }, true],
  ['2001 characters', { text: 'ا'.repeat(2001) }, false],
  ['only spaces and line breaks', { text: ' \n\u00A0' }, false],
  ['only invisible direction marks', { text: '\u200F\u200B' }, false],
  ['a name of 60 characters', { text: 'Mercy', personName: 'a'.repeat(60) }, true],
  ['a name of 61 characters', { text: 'Mercy', personName: 'a'.repeat(61) }, false],
  ['a name without a text', { personName: 'Amina' }, false],
])('isDraftValid for a draft with %s', (_description, fields, isValid) => {
  expect(isDraftValid({ ...createDraft(null), ...fields })).toBe(isValid);
});

test('an emoji counts as one character', () => {
  expect(countCharacters('🤲')).toBe(1);
});

test.each([
  ['an untouched new draft', null, {}, false],
  ['a new draft with only a space', null, { text: ' ' }, false],
  ['a new draft with only a name', null, { personName: 'Amina' }, true],
  ['an untouched edit', SAVED, {}, false],
  ['an edit of the text', SAVED, { text: 'Long life' }, true],
  ['an edit that removes the name', SAVED, { personName: '' }, true],
])('hasUnsavedChanges for %s', (_description, original, fields, expectedResult) => {
  expect(hasUnsavedChanges({ ...createDraft(original), ...fields })).toBe(expectedResult);
});
