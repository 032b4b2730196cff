import sources from '@/data/sources.json';
import type { Language, LocalizedText } from '@/lib/text/language';

export interface Source {
  id: string;
  labelAr: string;
  labelEn: string;
}

/** Joins the labels of `sourceIds` into one line. Throws for an unknown id. */
export type SourceLabelLookup = (sourceIds: readonly string[], language: Language) => string;

const SEPARATORS: LocalizedText = { ar: '؛ ', en: '; ' };

export function createSourceLabelLookup(sourceList: readonly Source[]): SourceLabelLookup {
  const sourcesById = new Map(sourceList.map((source) => [source.id, source]));

  function getLabel(sourceId: string, language: Language): string {
    const source = sourcesById.get(sourceId);
    if (!source) {
      throw new RangeError(`Unknown sourceId "${sourceId}"`);
    }
    return language === 'ar' ? source.labelAr : source.labelEn;
  }

  return (sourceIds, language) =>
    sourceIds.map((sourceId) => getLabel(sourceId, language)).join(SEPARATORS[language]);
}

export const getSourceLabel = createSourceLabelLookup(sources);
