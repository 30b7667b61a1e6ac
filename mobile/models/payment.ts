import type { RouteRequest, routes } from '@cafeteria/contract';

export type TopupRequest = RouteRequest<typeof routes.createTopup>['body'];

/** What this device knows of its last payment, until the parent has seen how it ended. */
export type RememberedPayment =
  | { stage: 'unanswered'; idempotencyKey: string; request: TopupRequest }
  | { stage: 'opened'; topupId: string };

/** Where the provider's page is shown. Card details go there, and nowhere in the app. */
export interface PaymentSheet {
  /** Call it in the tap itself: later, a browser would block the window. */
  reserve: () => void;
  /** False if the page could not be opened. */
  show: (url: string) => boolean;
  close: () => void;
  /** Reports each time the parent may have come back from the page. */
  onReturn: (listener: () => void) => () => void;
}
