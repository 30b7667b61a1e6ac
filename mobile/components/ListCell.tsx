import type { FlatListProps } from 'react-native';

/** Phones use the list's own cell. */
export const ListCell: FlatListProps<unknown>['CellRendererComponent'] =
  undefined;
