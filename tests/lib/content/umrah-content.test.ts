import { filterByAudience } from '@/lib/content/audience';
import { getStageContent, getStepsAfterTawaf, getSupplication } from '@/lib/content/umrah-content';
import { STAGES } from '@/lib/umrah/stage';

function listIds(items) {
  return items.map(({ id }) => id);
}

function listStageItems(stage) {
  return Object.values(getStageContent(stage)).flat();
}

describe.each(['man', 'woman'])('a %s', (pilgrim) => {
  test.each(STAGES)('has steps, Sunnahs, supplications and mistakes for %s', (stage) => {
    const emptySections = Object.entries(getStageContent(stage))
      .filter(([, items]) => filterByAudience(items, pilgrim).length === 0)
      .map(([section]) => section);

    expect(emptySections).toEqual([]);
  });
});

test("a woman is never told about Idtiba', Ramal, Harwalah or shaving her head", () => {
  const items = filterByAudience(STAGES.flatMap(listStageItems), 'woman');

  const mensItems = items.filter((item) =>
    /Idtiba|Ramal|Harwalah|shoulder|shave your/i.test(JSON.stringify(item)),
  );

  expect(listIds(mensItems)).toEqual([]);
});

test("Tawaf is followed by covering the shoulder, two rak'ahs and Zamzam", () => {
  expect(listIds(getStepsAfterTawaf())).toEqual(['cover-shoulder', 'two-rakahs', 'zamzam']);
});

test('item ids are unique across the stages', () => {
  const ids = listIds(STAGES.flatMap(listStageItems));

  expect(ids).toEqual([...new Set(ids)]);
});

test('an unknown supplication raises an error that names it', () => {
  expect(() => getSupplication('round-3')).toThrow('round-3');
});
