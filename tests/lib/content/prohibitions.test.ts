import { createRulingIndex } from '@/lib/content/create-ruling-index';
import { getRulings, listRulingRows } from '@/lib/content/prohibitions';

const searchIndex = createRulingIndex(getRulings());

function listIds(predicate) {
  return getRulings()
    .filter(predicate)
    .map(({ id }) => id);
}

test.each(['', '  ', '؟'])(
  'the blank query "%s" lists every ruling under the heading of its group',
  (query) => {
    const rows = listRulingRows(searchIndex, query);

    const listedRulings = rows.flatMap((row, index) => {
      const heading = rows.slice(0, index).findLast(({ type }) => type === 'heading');
      return row.type === 'ruling' ? [{ ...row.ruling, group: heading.group }] : [];
    });

    expect(listedRulings).toEqual(getRulings());
  },
);

test.each([
  ['men', ['fitted-clothes', 'head-covering', 'face-covering']],
  ['women', ['niqab']],
])('the prohibitions for %s only are %j', (expectedGroup, expectedIds) => {
  expect(listIds(({ group }) => group === expectedGroup)).toEqual(expectedIds);
});

test('the plain Fidyah is due for hair, nails, gloves, fitted clothes, head covering and niqab', () => {
  expect(listIds(({ consequence }) => consequence === 'fidyah')).toEqual([
    'hair',
    'nails',
    'gloves',
    'fitted-clothes',
    'head-covering',
    'niqab',
  ]);
});

test('every unconfirmed item refers the pilgrim to a scholar', () => {
  const unconfirmedIds = listIds(({ group }) => group === 'unconfirmed');

  expect(listIds(({ text }) => text.en.endsWith('Ask a scholar.'))).toEqual(unconfirmedIds);
});

test('search results are ranked across the groups, without headings', () => {
  const rows = listRulingRows(searchIndex, 'stitches');

  expect(rows[0]).toMatchObject({ type: 'ruling', ruling: { id: 'stitches', group: 'allowed' } });
});
