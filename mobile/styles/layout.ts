import { StyleSheet } from 'react-native';
import { colors } from './colors';

export const GUTTER = 16;
export const RADIUS = 12;
export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 680;

export const layout = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
  },
  stack: { gap: GUTTER },
  tightStack: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  /** Two things at opposite ends, which fall onto two lines when crowded. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  /** The second of a spread, which keeps to its end on a line of its own. */
  atEnd: { marginLeft: 'auto' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  input: {
    minHeight: 52,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    paddingHorizontal: 12,
  },
  dimmed: { opacity: 0.6 },
});
