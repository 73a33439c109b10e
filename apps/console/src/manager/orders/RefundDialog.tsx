import {
  refundAsEditor,
  refundRequestSchema,
  refundShares,
  showItemName,
  showPounds,
  sumOf,
  type Order,
  type OrderLine,
} from '@arena/shared';
import MoreIcon from '@mui/icons-material/Add';
import FewerIcon from '@mui/icons-material/Remove';
import { Box, Button, IconButton, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { BooleanInput, TextInput, useInput } from 'react-admin';
import { z } from 'zod';
import { Figure, Figures, FormDialog, useAction } from '../../frame';
import { IdempotencyKey, TwoLines } from '../parts';

/** How many of each line to refund, by the line's id. */
type Quantities = Record<string, number>;

const formSchema = refundRequestSchema.omit({ lines: true }).extend({
  quantities: z
    .record(z.string(), z.int())
    .refine((chosen) => Object.values(chosen).some(Boolean), 'Choose what to refund.'),
});

const leftOf = (line: OrderLine): number => line.qty - line.refundedQty;

const coversAll = (order: Order, chosen: Quantities): boolean =>
  order.lines.every((line) => (chosen[line.id] ?? 0) === leftOf(line));

function LineStepper({
  line,
  qty,
  onChange,
}: {
  line: OrderLine;
  qty: number;
  onChange(qty: number): void;
}): ReactElement {
  const name = showItemName(line);
  return (
    <Stack direction="row" alignItems="center" sx={{ py: 0.5, borderBottom: 1, borderColor: 'divider' }}>
      <Box flex={1}>
        <TwoLines under={`${leftOf(line)} at ${showPounds(line.unitPricePence)}`}>{name}</TwoLines>
      </Box>
      <IconButton aria-label={`Refund fewer ${name}`} disabled={qty <= 0} onClick={() => onChange(qty - 1)}>
        <FewerIcon />
      </IconButton>
      <Typography variant="h3" component="output" width={32} textAlign="center">
        {qty}
      </Typography>
      <IconButton
        color="primary"
        aria-label={`Refund more ${name}`}
        disabled={qty >= leftOf(line)}
        onClick={() => onChange(qty + 1)}
      >
        <MoreIcon />
      </IconButton>
    </Stack>
  );
}

function RefundFields({ order }: { order: Order }): ReactElement {
  const { field, fieldState } = useInput({ source: 'quantities' });
  const chosen: Quantities = field.value;
  const lines = order.lines.filter(leftOf);
  const shares = lines.map((line) => refundShares(line, chosen[line.id] ?? 0));
  const isWhole = coversAll(order, chosen);
  const chooseAll = (): void =>
    field.onChange(Object.fromEntries(lines.map((line) => [line.id, leftOf(line)])));
  return (
    <Stack gap={2}>
      <div>
        {lines.map((line) => (
          <LineStepper
            key={line.id}
            line={line}
            qty={chosen[line.id] ?? 0}
            onChange={(qty) => field.onChange({ ...chosen, [line.id]: qty })}
          />
        ))}
        <Stack direction="row" alignItems="center" justifyContent="space-between" mt={0.5}>
          <Typography color="error">{fieldState.error?.message}</Typography>
          <Button disabled={isWhole} onClick={chooseAll}>
            Choose the whole order
          </Button>
        </Stack>
      </div>
      <Figures>
        <Figure label="Back to card" value={showPounds(sumOf(shares, (share) => share.cardPence))} />
        <Figure label="Back as credit" value={showPounds(sumOf(shares, (share) => share.creditPence))} />
      </Figures>
      <div>
        <TextInput source="reason" />
        {isWhole && order.state === 'paid' ? (
          <Typography color="textSecondary" mb={1}>
            The lane has not started this order, so its stock and slot place are freed.
          </Typography>
        ) : (
          <BooleanInput source="restock" label="Put these back in stock" helperText={false} />
        )}
      </div>
    </Stack>
  );
}

export function RefundDialog({ order }: { order: Order }): ReactElement {
  const refund = useAction(refundAsEditor, 'Refund recorded');
  function send({ quantities, ...request }: z.input<typeof formSchema>): Promise<unknown> {
    const lines = coversAll(order, quantities)
      ? undefined
      : Object.entries(quantities).flatMap(([orderLineId, qty]) => (qty ? { orderLineId, qty } : []));
    return refund.mutateAsync({ params: { id: order.id }, body: { ...request, lines } });
  }
  return (
    <FormDialog
      label="Refund"
      button={{ variant: 'contained' }}
      title={`Refund order ${order.orderCode}`}
      schema={formSchema}
      defaultValues={{ quantities: {}, restock: false }}
      submitLabel="Refund"
      onSubmit={send}
    >
      <IdempotencyKey />
      <RefundFields order={order} />
    </FormDialog>
  );
}
