import { normalizeSearchText } from '@/lib/text/normalize-search-text';

test.each([
  ['vowel marks', 'الطِّيبُ', 'الطيب'],
  ['hamza on or under alef', 'أبها إحرام آمن', 'ابها احرام امن'],
  ['a standalone hamza', 'الأحساء', 'الاحسا'],
  ['ta marbuta and alef maqsura', 'مكة ليلى', 'مكه ليلي'],
  ['tatweel', 'جـــدة', 'جده'],
  ['Urdu letter forms', 'مکہ مدینہ', 'مكه مدينه'],
  ['presentation forms', 'ﻣﻜﺔ', 'مكه'],
  ['direction marks', '\u200fمكة\u200e', 'مكه'],
  ['case and accents', 'İSTANBUL São Tromsø', 'istanbul sao tromso'],
  ['apostrophes', "Ta'if Sana’a Ḥāʾil", 'taif sanaa hail'],
  ['punctuation and stray spaces', '  Al-Ahsa،  (KSA) ', 'al ahsa ksa'],
  ['Arabic and Persian digits', '٣۳3', '333'],
])('normalises %s', (_description, text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
