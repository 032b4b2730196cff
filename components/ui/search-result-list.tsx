import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/use-bottom-inset';

type SearchResultListProps<Item> = FlashListProps<Item> & { query: string; ref?: Ref<FlashListRef<Item>> };

/**
 * The list under a SearchField. Each query mounts a new list, which starts at the top and has its rows in
 * ranking order; recycled rows would keep their previous order for a screen reader.
 */
export function SearchResultList<Item>({ query, ...listProps }: SearchResultListProps<Item>): ReactElement {
  const bottomInset = useBottomInset();

  return (
    <FlashList
      key={query}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: bottomInset }}
      {...listProps}
    />
  );
}
