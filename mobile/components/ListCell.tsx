import type { FunctionComponent } from 'react';
import type { CellRendererProps } from 'react-native';

/** Phones use the list's own cell. */
export const ListCell:
  FunctionComponent<CellRendererProps<unknown>> | undefined = undefined;
