import type { ComponentType } from 'react';
import type { TextKey } from '../locales';
import type {
  ScreenName,
  ScreenProps,
  StackParams,
  TabParams,
} from './navigation';

export interface ScreenEntry<Name extends ScreenName> {
  component: ComponentType<ScreenProps<Name>>;
  /** The address under /app/. Parameters that it does not name go in the query. */
  path: string;
}

export interface TabEntry<Name extends ScreenName> extends ScreenEntry<Name> {
  label: TextKey;
  /** A solid FontAwesome 6 icon. */
  icon: string;
}

/** Screens that belong together. A user's navigation is a list of flows. */
export interface Flow {
  tabs?: { [Name in keyof TabParams]?: TabEntry<Name> };
  screens?: { [Name in keyof StackParams]?: ScreenEntry<Name> };
}
