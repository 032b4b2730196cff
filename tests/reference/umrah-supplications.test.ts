import { getArabicParagraphs } from '@/lib/content/recitation';
import { getSourceLabel } from '@/lib/content/sources';
import { getStageContent, getSupplication } from '@/lib/content/umrah-content';
import { STAGES } from '@/lib/umrah/stage';
import { readReferenceJson } from '@/tests/support/read-reference';

const AYAH_MARKERS = /\u00A0[٠-٩]+/g;

const references = readReferenceJson('umrah-supplications-reference.json');

function listNumbers(text) {
  return (text.match(/\d+/g) ?? []).sort();
}

test('the stages hold the reference supplications, in order', () => {
  const supplications = STAGES.flatMap((stage) => getStageContent(stage).supplications);

  expect(supplications.map(({ stage, id }) => [stage, id])).toEqual(
    references.map(({ stage, id }) => [stage, id]),
  );
});

describe.each(references)('$id', (reference) => {
  const supplication = getSupplication(reference.id);

  test('has the reference text, in every diacritic, and its script', () => {
    const { script, text } = getArabicParagraphs(supplication).at(-1);

    expect([script, text.replace(AYAH_MARKERS, '')]).toEqual([reference.script, reference.textAr]);
  });

  test('has the reference repeat count', () => {
    expect(supplication.repeat).toBe(reference.repeat);
  });

  test('cites the reference numbers', () => {
    // The stipulation is the scholars' wording, so it cites their work and not the hadith that it is based on.
    const expectedNumbers = reference.id === 'stipulation' ? [] : listNumbers(reference.reference);

    expect(listNumbers(getSourceLabel(supplication.sourceIds, 'en'))).toEqual(expectedNumbers);
  });
});
