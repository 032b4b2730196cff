import { type ReactElement, useMemo, useState } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { useTranslator } from '@/hooks/use-appearance';
import { createRulingIndex } from '@/lib/content/create-ruling-index';
import { getRulings, listRulingRows } from '@/lib/content/prohibitions';

import { RulingList } from './ruling-list';

export function ProhibitionsScreen(): ReactElement {
  const t = useTranslator();
  const [query, setQuery] = useState('');
  const [index] = useState(() => createRulingIndex(getRulings()));
  const rows = useMemo(() => listRulingRows(index, query), [index, query]);

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader title={t('prohibitions.title')} />
          <SearchField
            testID="prohibition-search"
            label={t('prohibitions.search')}
            value={query}
            onChangeText={setQuery}
          />
        </>
      }
    >
      <RulingList query={query} rows={rows} onClearSearch={() => setQuery('')} />
    </Screen>
  );
}
