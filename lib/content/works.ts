import works from '@/data/cited-works.json';
import type { LocalizedText } from '@/lib/text/language';

export interface CitedWork {
  id: string;
  title: LocalizedText;
  /** The author or the publishing body. */
  credit: LocalizedText;
}

/** Returns the works that the Quran text, the supplications and the rulings come from. */
export function getCitedWorks(): CitedWork[] {
  return works;
}
