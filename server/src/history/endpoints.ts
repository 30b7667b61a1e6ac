import { routes, type HistoryFilter, type Language } from '@cafeteria/contract';
import type { Actor } from '../access/actor';
import { endpoint, type Endpoint } from '../access/endpoint';
import { wholeList } from '../platform/lists';
import type { Services } from '../services';
import { csvOf } from './csv';
import { detailOf } from './detail';
import { pageOfMeals } from './meals';
import { pageOfEntries } from './pages';
import { receiptPdf } from './receiptPdf';
import { select, type Selection } from './selection';
import { spendingOf } from './spending';
import { statementPdf } from './statementPdf';
import { tally } from './tallies';
import { openingBalance, summaryOf, totalsOf } from './totals';

interface HistoryCall {
  actor: Actor;
  params?: { id: string };
  query: HistoryFilter & { language?: Language };
}

const languageOf = ({ actor, query }: HistoryCall): Language =>
  query.language ?? actor.language;

export function historyEndpoints(services: Services): Endpoint[] {
  // The caller's reach makes a route a family's or a school's.
  const selectionOf = ({
    actor,
    params,
    query,
  }: HistoryCall): Promise<Selection> =>
    select(services, actor, {
      ...query,
      studentId: params?.id ?? query.studentId,
    });

  return [
    ...[
      routes.listStudentTransactions,
      routes.listActivity,
      routes.listSchoolTransactions,
    ].map(route =>
      endpoint(route, async call =>
        pageOfEntries(services, await selectionOf(call), call.query),
      ),
    ),
    ...[routes.getActivityTotals, routes.getSchoolTotals].map(route =>
      endpoint(route, async call =>
        wholeList(await totalsOf(services, await selectionOf(call))),
      ),
    ),
    ...[routes.getStudentCsv, routes.getActivityCsv, routes.getSchoolCsv].map(
      route =>
        endpoint(route, async call =>
          csvOf(services, await selectionOf(call), languageOf(call)),
        ),
    ),
    endpoint(routes.listMeals, call => pageOfMeals(services, call.actor, call)),
    endpoint(routes.getSummary, async call => {
      const selection = await selectionOf(call);
      return summaryOf(
        await openingBalance(services, selection),
        await tally(services, selection),
      );
    }),
    endpoint(routes.getSpending, async ({ actor, query }) =>
      wholeList(await spendingOf(services, actor, query)),
    ),
    endpoint(routes.getStatementPdf, async call =>
      statementPdf(services, await selectionOf(call), languageOf(call)),
    ),
    endpoint(routes.getTransaction, ({ actor, params }) =>
      detailOf(services, actor, params.id),
    ),
    endpoint(routes.getReceiptPdf, async call =>
      receiptPdf(
        await detailOf(services, call.actor, call.params.id),
        languageOf(call),
      ),
    ),
  ];
}
