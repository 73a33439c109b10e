import {
  getEventReport,
  inZone,
  PAYMENT_HEADINGS,
  reportFileName,
  showPounds,
  sumOf,
  type EventRecord,
  type EventReport,
  type PaymentTotals,
} from '@arena/shared';
import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import { Alert, Button, Table, TableBody, TableCell, TableRow } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { Link as RouterLink } from 'react-router-dom';
import { downloadFile, Figure, Figures, Loaded, NothingHere, Panel, useEndpoint } from '../../frame';
import { EventPage } from '../EventPage';
import { TwoLines } from '../parts';
import { SalesTable } from './SalesTable';

function ExportButton({ event }: { event: EventRecord }): ReactElement {
  const notify = useNotify();
  const download = useMutation({
    mutationFn: () =>
      downloadFile(
        `${getEventReport.path.replace(':eventId', event.id)}.csv`,
        reportFileName({ startsAt: inZone(event.startsAt, event.timeZone) }),
      ),
    onError: (error) => notify(error.message, { type: 'error' }),
  });
  return (
    <Button
      variant="contained"
      startIcon={<DownloadIcon />}
      loading={download.isPending}
      onClick={() => download.mutate()}
    >
      Export CSV
    </Button>
  );
}

function Agreement({ report, eventId }: { report: EventReport; eventId: string }): ReactElement {
  const { cardPence, creditPence } = report.difference;
  if (cardPence === 0 && creditPence === 0)
    return <Alert severity="success">Sales agree with the payments to the penny.</Alert>;
  return (
    <Alert
      severity="error"
      action={
        <Button component={RouterLink} to={`/books?eventId=${eventId}`}>
          Check the books
        </Button>
      }
    >
      Sales differ from the payments by {showPounds(cardPence)} on cards and {showPounds(creditPence)} in
      credit.
    </Alert>
  );
}

function Payments({ payments }: { payments: PaymentTotals }): ReactElement {
  return (
    <Panel
      title="Payments"
      hint="Added up from the payments and refunds themselves, to set beside the processor’s statement."
      flush
    >
      <Table aria-label="Payments">
        <TableBody>
          {Object.entries(PAYMENT_HEADINGS).map(([key, label]) => {
            const Text = key === 'cardHeldPence' ? 'strong' : 'span';
            return (
              <TableRow key={key}>
                <TableCell component="th" scope="row">
                  <Text>{label}</Text>
                </TableCell>
                <TableCell align="right">
                  <Text>{showPounds(payments[key as keyof PaymentTotals])}</Text>
                </TableCell>
              </TableRow>
            );
          })}
        </TableBody>
      </Table>
    </Panel>
  );
}

function Report({ report, eventId }: { report: EventReport; eventId: string }): ReactElement {
  const { total, payments } = report;
  if (total.qty === 0 && payments.cardTakenPence + payments.cardStrayPence === 0)
    return <NothingHere title="Nothing has been sold yet">The report fills in as fans pay.</NothingHere>;
  const vatPence = sumOf(report.byVatRate, (rate) => rate.vatPence);
  return (
    <>
      <Agreement report={report} eventId={eventId} />
      <Figures>
        <Figure
          label="Net sales"
          tone="accent"
          value={showPounds(total.netPence)}
          note={`Includes ${showPounds(vatPence)} VAT`}
        />
        <Figure label="Card" value={showPounds(total.cardPence)} note="After refunds" />
        <Figure label="Credit" value={showPounds(total.creditPence)} note="After refunds" />
        <Figure label="Discounts" value={showPounds(total.discountPence)} />
        <Figure label="Refunds" value={showPounds(total.refundedPence)} />
      </Figures>
      <SalesTable
        title="By outlet"
        heading="Outlet"
        rows={report.byOutlet}
        total={total}
        nameOf={(row) => row.outletName}
      />
      <SalesTable
        title="By VAT rate"
        heading="Rate"
        rows={report.byVatRate}
        total={{ ...total, vatPence }}
        nameOf={(row) => `${row.vatPercent}%`}
      />
      <Payments payments={payments} />
      <SalesTable
        title="By item"
        heading="Item"
        rows={report.byItem}
        total={total}
        nameOf={(row) => <TwoLines under={row.outletName}>{row.itemName}</TwoLines>}
      />
    </>
  );
}

function EventReportView({ eventId }: { eventId: string }): ReactElement {
  const query = useEndpoint(getEventReport, { params: { eventId } });
  return <Loaded query={query}>{(report) => <Report report={report} eventId={eventId} />}</Loaded>;
}

export function ReportPage(): ReactElement {
  return (
    <EventPage title="Report" actions={(event) => <ExportButton event={event} />}>
      {(event) => <EventReportView eventId={event.id} />}
    </EventPage>
  );
}
