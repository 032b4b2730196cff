import { memo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';

import { SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { getAdhkarItems } from '@/lib/adhkar/adhkar-items';
import type { AdhkarSession } from '@/lib/adhkar/adhkar-progress';
import { selectFirstUnfinishedIndex } from '@/store/adhkar/adhkar-selectors';
import type { RootState } from '@/store/root-reducer';

import { AdhkarCard } from './adhkar-card';
import { AdhkarCounter } from './adhkar-counter';
import { AdhkarListEnd } from './adhkar-list-end';
import { useItemScroll } from './use-item-scroll';
import { WindowTimes } from './window-times';

/** Subscribes to no count, so a tap re-renders only its own counter. */
export const AdhkarList = memo(function AdhkarList(session: AdhkarSession) {
  const items = getAdhkarItems(session.window);
  const paddingBottom = useBottomInset();
  const store = useStore<RootState>();
  const findFirstUnfinishedIndex = (): number => selectFirstUnfinishedIndex(store.getState(), session);
  const [initialIndex] = useState(findFirstUnfinishedIndex);
  const scrollRef = useRef<ScrollView>(null);
  const { setItemOffset, scrollToItem, scheduleAdvance, cancelAdvance } = useItemScroll(
    scrollRef,
    initialIndex,
  );

  return (
    <ScrollView
      ref={scrollRef}
      onScrollBeginDrag={cancelAdvance}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <WindowTimes session={session} />
      {items.map((item, index) => (
        <AdhkarCard
          key={item.id}
          item={item}
          onLayout={({ nativeEvent }) => setItemOffset(index, nativeEvent.layout.y)}
        >
          <AdhkarCounter
            session={session}
            item={item}
            position={index + 1}
            onFinish={() => scheduleAdvance(index + 1)}
            onResume={cancelAdvance}
          />
        </AdhkarCard>
      ))}
      <View onLayout={({ nativeEvent }) => setItemOffset(items.length, nativeEvent.layout.y)}>
        <AdhkarListEnd session={session} onContinue={() => scrollToItem(findFirstUnfinishedIndex())} />
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
