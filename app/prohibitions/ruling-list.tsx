import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTranslator } from '@/hooks/use-appearance';
import type { RulingGroup, RulingRow } from '@/lib/content/prohibitions';
import { SearchResultList } from '@/components/ui/search-result-list';

import { GroupShortcuts } from './group-shortcuts';
import { RulingCard } from './ruling-card';

type RulingListProps = { query: string; rows: RulingRow[]; onClearSearch(): void };

export function RulingList({ query, rows, onClearSearch }: RulingListProps): ReactElement {
  const t = useTranslator();
  const listRef = useRef<FlashListRef<RulingRow>>(null);
  const isGrouped = rows[0]?.type === 'heading';
  const resultCountText = t('prohibitions.resultCount', { count: rows.length });
  useAnnouncement(isGrouped ? null : resultCountText);

  function scrollToGroup(group: RulingGroup): void {
    const index = rows.findIndex((row) => row.type === 'heading' && row.group === group);
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  function renderRow({ item: row }: { item: RulingRow }): ReactElement {
    return (
      <View style={styles.row}>
        {row.type === 'ruling' ? (
          <RulingCard ruling={row.ruling} />
        ) : (
          <AppText role="heading" variant="label" weight="bold" style={styles.heading}>
            {t(`prohibitions.headings.${row.group}`)}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <SearchResultList
      ref={listRef}
      query={query}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (row.type === 'ruling' ? row.ruling.id : `heading-${row.group}`)}
      getItemType={(row) => row.type}
      ListHeaderComponent={
        <View style={styles.header}>
          {isGrouped && <GroupShortcuts onSelect={scrollToGroup} />}
          {isGrouped && <Notice message={t('prohibitions.forgettingNotice')} />}
          {!isGrouped && rows.length > 0 && (
            <AppText variant="caption" color="textSecondary">
              {resultCountText}
            </AppText>
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="text-search"
          title={t('prohibitions.empty.title')}
          message={t('prohibitions.empty.message')}
          action={{ label: t('prohibitions.empty.action'), onPress: onClearSearch }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  row: { paddingBottom: SPACING.md },
  heading: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
