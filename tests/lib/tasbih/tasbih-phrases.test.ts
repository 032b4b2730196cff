import { parseCustomPhrase } from '@/lib/tasbih/tasbih-phrases';

test('stray spaces and line breaks in a custom phrase are collapsed', () => {
  expect(parseCustomPhrase('  رب   اغفر\nلي ')).toEqual({ phrase: 'رب اغفر لي' });
});

test.each(['رَبِّ اغْفِرْ لِي', '<b>{{count}}</b> $t(common.ok)', 'Ya Rabb 🤲'])('%s is kept as typed', (text) => {
  expect(parseCustomPhrase(text)).toEqual({ phrase: text });
});

test.each(['', '  \n', '\u200F \u200E'])('%j is rejected as empty', (text) => {
  expect(parseCustomPhrase(text)).toEqual({ error: 'empty' });
});

test('a phrase of 200 characters is accepted', () => {
  expect(parseCustomPhrase('ا'.repeat(200))).toHaveProperty('phrase');
});

test('a phrase of 201 characters is rejected', () => {
  expect(parseCustomPhrase('ا'.repeat(201))).toEqual({ error: 'tooLong' });
});
