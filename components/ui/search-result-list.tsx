import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, type ReactElement, type RefObject } from 'react';

import { SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/use-bottom-inset';

type SearchResultListProps<Item> = FlashListProps<Item> & { ref: RefObject<FlashListRef<Item> | null> };

/** The list under a SearchField. It scrolls to the top whenever the identity of `data` changes. */
export function SearchResultList<Item>({
  ref,
  data,
  ...listProps
}: SearchResultListProps<Item>): ReactElement {
  const bottomInset = useBottomInset();

  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [ref, data]);

  return (
    <FlashList
      ref={ref}
      data={data}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Otherwise the list follows a row that moves down when the results change.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: bottomInset }}
      {...listProps}
    />
  );
}
