import {
  changeCredit,
  findOrders,
  getEventReport,
  getGlance,
  getNearestEvent,
  getOrderFile,
  keepUncollected,
  listAuditEntries,
  listLedgerEntries,
  listRefunds,
  personRecords,
  reportFileName,
} from '@arena/shared';
import type { Edge } from '../http/edge';
import { auditLog } from '../services/audit/audit-log';
import { changeBalance, ledgerEntries } from '../services/credit/grants';
import { personKeeper } from '../services/people/person-keeper';
import { readEventReport } from '../services/reports/event-report';
import { nearestEventId, readGlance } from '../services/reports/glance';
import { readOrderFile } from '../services/reports/order-file';
import { searchOrders } from '../services/reports/order-search';
import { refundList } from '../services/reports/refund-list';
import { reportAsCsv } from '../services/reports/report-csv';
import { keepMoney } from '../services/reports/uncollected';

export function managerRoutes({ arena, app, serve }: Edge): void {
  serve(personRecords.list, ({ query }) => personKeeper.list(arena, query));
  serve(personRecords.read, ({ params }) => personKeeper.read(arena, params.id));
  serve(personRecords.update, ({ actor, params, body }) =>
    personKeeper.update(arena, actor, params.id, body),
  );
  serve(changeCredit, ({ actor, params, body }) => changeBalance(arena, actor, params.id, body));
  serve(listLedgerEntries, ({ query }) => ledgerEntries(arena, query));
  serve(listAuditEntries, ({ query }) => auditLog(arena, query));

  serve(findOrders, ({ query }) => searchOrders(arena, query));
  serve(getOrderFile, ({ params }) => readOrderFile(arena, params.id));
  serve(keepUncollected, ({ actor, body }) => keepMoney(arena, actor, body));
  serve(listRefunds, ({ query }) => refundList(arena, query));

  serve(getNearestEvent, async () => ({ eventId: await nearestEventId(arena) }));
  serve(getGlance, ({ params }) => readGlance(arena, params.eventId));
  serve(getEventReport, ({ params }) => readEventReport(arena, params.eventId));
  app.get<{ Params: { eventId: string } }>(
    `${getEventReport.path}.csv`,
    {
      config: { access: 'editor' },
      schema: { summary: "An event's report as CSV", tags: ['editor'], params: getEventReport.params },
    },
    async (request, reply) => {
      const report = await readEventReport(arena, request.params.eventId);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${reportFileName(report)}"`)
        .send(reportAsCsv(report));
    },
  );
}
