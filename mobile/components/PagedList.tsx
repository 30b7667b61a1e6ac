import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  StyleSheet,
  View,
  type ScrollViewProps,
  type VirtualizedListProps,
} from 'react-native';
import type { Row } from '../data/pagedList';
import type { PagedQuery, Query } from '../models/query';
import { GUTTER, layout, RADIUS } from '../styles/layout';
import { Banner } from './Banner';
import { Button } from './Button';
import { Loaded } from './States';
import { useScrollProps } from './useScrollProps';

const styles = StyleSheet.create({
  header: { paddingBottom: GUTTER },
  footer: { paddingTop: GUTTER },
  top: {
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  bottom: {
    overflow: 'hidden',
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
  },
});

export interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Other queries that a pull refreshes too. */
  alsoRefresh?: Query<unknown>[];
  /** Scrolls with the rows, above them. */
  header?: ReactNode;
  empty: ReactNode;
}

/** Rounds the ends of a run of rows, so that together they look like a card. */
export function CardSlice({
  index,
  count,
  children,
}: {
  index: number;
  count: number;
  children: ReactNode;
}): ReactNode {
  return (
    <View
      style={[index === 0 && styles.top, index === count - 1 && styles.bottom]}
    >
      {children}
    </View>
  );
}

function MoreRows({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!query.hasMore) return null;
  return (
    <View style={styles.footer}>
      {query.moreError ? (
        <Banner
          kind="error"
          message={query.moreError.text}
          action={{ label: t('common.retry'), onPress: query.loadMore }}
        />
      ) : (
        <Button
          variant="link"
          label={t('common.loadMore')}
          busy={query.loadingMore}
          onPress={query.loadMore}
        />
      )}
    </View>
  );
}

type EndlessProps = ScrollViewProps &
  Pick<
    VirtualizedListProps<unknown>,
    | 'initialNumToRender'
    | 'windowSize'
    | 'onEndReachedThreshold'
    | 'onEndReached'
    | 'ListHeaderComponent'
    | 'ListEmptyComponent'
    | 'ListFooterComponent'
  >;

/** What a FlatList or a SectionList needs to scroll a paged query without end. */
export function useEndlessList<Item>({
  query,
  alsoRefresh = [],
  header,
  empty,
}: PagedListProps<Item>): EndlessProps {
  return {
    ...useScrollProps([query, ...alsoRefresh]),
    initialNumToRender: 14,
    windowSize: 7,
    onEndReachedThreshold: 2,
    onEndReached: () => {
      if (!query.moreError) query.loadMore();
    },
    ListHeaderComponent: header ? (
      <View style={[layout.stack, styles.header]}>{header}</View>
    ) : null,
    ListEmptyComponent: (
      <View>
        <Loaded query={query}>{() => empty}</Loaded>
      </View>
    ),
    ListFooterComponent: <MoreRows query={query} />,
  };
}

export function PagedList<Item extends Row>({
  renderRow,
  ...props
}: PagedListProps<Item> & {
  renderRow: (item: Item, first: boolean) => ReactNode;
}): ReactNode {
  const { items } = props.query;
  return (
    <FlatList
      {...useEndlessList(props)}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <CardSlice index={index} count={items.length}>
          {renderRow(item, index === 0)}
        </CardSlice>
      )}
    />
  );
}
