import { countEdits } from './count-edits';
import { differsInFinalVowel, listQueryForms, removeAttachedArticle, splitSearchWords } from './search-words';

export interface SearchIndex<Item> {
  /** Returns the items that match every word of `query`, best first. A blank query returns all items. */
  search(query: string): Item[];
}

/** The cost of each matching item, by its index. A lower cost ranks higher. */
type ItemCosts = Map<number, number>;

/** Returns the cost of matching `queryWord` to the indexed `key`, or Infinity if they do not match. */
type Matcher = (queryWord: string, key: string) => number;

const PARTIAL_TEXT_COST = 1;
const PREFIX_COST = 2;
const EDIT_COST = 4;
const FIELD_COST = 4;

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

const matchLiterally: Matcher = (queryWord, key) => {
  if (!key.startsWith(queryWord)) return Infinity;
  return key === queryWord ? 0 : PREFIX_COST;
};

const matchWithTypos: Matcher = (queryWord, key) => {
  const literalCost = matchLiterally(queryWord, key);
  if (literalCost < Infinity) return literalCost;
  if (queryWord.length < MIN_LENGTH_FOR_ONE_EDIT)
    return differsInFinalVowel(queryWord, key) ? EDIT_COST : Infinity;
  return EDIT_COST * countEdits(queryWord, key, queryWord.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2);
};

function keepLowerCost(itemCosts: ItemCosts, itemIndex: number, cost: number): void {
  if (cost < (itemCosts.get(itemIndex) ?? Infinity)) itemCosts.set(itemIndex, cost);
}

/**
 * Indexes `items` for a search that ignores case, diacritics, hamza, spacing and the article "al-".
 * Typos are tolerated when nothing matches literally. Items of equal cost keep their order in `items`.
 *
 * @param getFields Returns an item's texts in groups, the most important group first:
 * `[[title], keywords, [description]]`.
 */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getFields: (item: Item) => readonly (readonly string[])[],
): SearchIndex<Item> {
  const itemCostsByKey = new Map<string, ItemCosts>();

  function addKey(key: string, itemIndex: number, cost: number): void {
    const itemCosts = itemCostsByKey.get(key) ?? new Map<number, number>();
    itemCostsByKey.set(key, itemCosts);
    keepLowerCost(itemCosts, itemIndex, cost);
  }

  function addText(text: string, itemIndex: number, cost: number): void {
    const words = splitSearchWords(text);
    for (const wordForms of [words, words.map(removeAttachedArticle)]) {
      addKey(wordForms.join(''), itemIndex, cost);
      for (const word of wordForms) addKey(word, itemIndex, cost + PARTIAL_TEXT_COST);
    }
  }

  function findWord(word: string, match: Matcher): ItemCosts {
    const wordCosts: ItemCosts = new Map();
    for (const form of listQueryForms(word)) {
      itemCostsByKey.forEach((itemCosts, key) => {
        const matchCost = match(form, key);
        if (matchCost === Infinity) return;
        itemCosts.forEach((cost, itemIndex) => keepLowerCost(wordCosts, itemIndex, cost + matchCost));
      });
    }
    return wordCosts;
  }

  function findAllWords(words: string[], match: Matcher): ItemCosts {
    const totalCosts: ItemCosts = new Map(items.map((_item, itemIndex) => [itemIndex, 0]));
    for (const word of new Set(words)) {
      if (totalCosts.size === 0) break;
      const wordCosts = findWord(word, match);
      totalCosts.forEach((totalCost, itemIndex) => {
        const wordCost = wordCosts.get(itemIndex);
        if (wordCost === undefined) totalCosts.delete(itemIndex);
        else totalCosts.set(itemIndex, totalCost + wordCost);
      });
    }
    return totalCosts;
  }

  /** Also tries `words` joined, so that "ابو ظبي" finds "أبوظبي". */
  function findItems(words: string[], match: Matcher): ItemCosts {
    const itemCosts = findAllWords(words, match);
    if (words.length > 1) {
      findWord(words.join(''), match).forEach((cost, itemIndex) => keepLowerCost(itemCosts, itemIndex, cost));
    }
    return itemCosts;
  }

  items.forEach((item, itemIndex) => {
    getFields(item).forEach((texts, fieldIndex) => {
      for (const text of texts) addText(text, itemIndex, fieldIndex * FIELD_COST);
    });
  });

  return {
    search(query) {
      const words = splitSearchWords(query);
      const literalCosts = findItems(words, matchLiterally);
      const itemCosts = literalCosts.size > 0 ? literalCosts : findItems(words, matchWithTypos);
      return [...itemCosts]
        .sort(([indexA, costA], [indexB, costB]) => costA - costB || indexA - indexB)
        .flatMap(([itemIndex]) => items.slice(itemIndex, itemIndex + 1));
    },
  };
}
