import { useState } from 'react';
import {
  Platform,
  RefreshControl,
  StyleSheet,
  type ScrollViewProps,
} from 'react-native';
import type { Query } from '../models/query';
import { colors } from '../styles/colors';
import { GUTTER, layout } from '../styles/layout';

const styles = StyleSheet.create({
  content: { paddingTop: 4, paddingBottom: GUTTER },
});

/** What a screen's scrolling area needs: the centred column, and pull to refresh. */
export function useScrollProps(queries: Query<unknown>[]): ScrollViewProps {
  const [refreshing, setRefreshing] = useState(false);

  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    await Promise.all(queries.map(query => query.refetch()));
    setRefreshing(false);
  };

  const common: ScrollViewProps = {
    contentContainerStyle: [layout.column, styles.content],
    keyboardShouldPersistTaps: 'handled',
  };
  // A browser has no pull, and scrolls by keyboard only what can take the focus.
  if (Platform.OS === 'web') return { ...common, tabIndex: 0 };
  if (queries.length === 0) return common;
  return {
    ...common,
    refreshControl: (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={colors.blue}
        colors={[colors.blue]}
      />
    ),
  };
}
