import { createSearchIndex, type SearchIndex } from '@/lib/text/create-search-index';
import { normalizeSearchText } from '@/lib/text/normalize-search-text';

import type { Ruling } from './prohibitions';

/** Words that frame a question ("can I wear a hat") without naming its subject. */
const STOP_WORDS = new Set(
  [
    'can may could do does is are it i we my a an the to in on of for while during what about',
    'allowed permitted permissible ok okay forbidden prohibited use using wear wearing ihram prohibitions',
    'هل ما ماذا حكم يجوز جائز يحرم ممنوع مسموح أقدر يمكن يمكنني أستطيع لي أن في أثناء',
    'لبس ألبس ارتداء استعمال أستعمل استخدام أستخدم وضع محظورات الإحرام للمحرم للمحرمة',
  ].flatMap((line) => normalizeSearchText(line).split(' ')),
);

/** Returns `query` unchanged if it has only stop words, which may be the start of a longer word. */
function removeStopWords(query: string): string {
  const subjectWords = normalizeSearchText(query)
    .split(' ')
    .filter((word) => !STOP_WORDS.has(word));
  return subjectWords.length > 0 ? subjectWords.join(' ') : query;
}

/** Indexes both languages, so that a query matches whatever the language of the interface. */
export function createRulingIndex(rulings: readonly Ruling[]): SearchIndex<Ruling> {
  const index = createSearchIndex(rulings, ({ title, keywords, text }) => [
    [title.ar, title.en],
    keywords,
    [text.ar, text.en],
  ]);
  return { search: (query) => index.search(removeStopWords(query)) };
}
