import { addSlots, changeSlots, removeSlots, sumOf, type EventOutlet, type SlotRecord } from '@arena/shared';
import AddIcon from '@mui/icons-material/Add';
import { Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { CheckboxGroupInput, NumberInput, TextInput } from 'react-admin';
import { ConfirmButton, FieldRow, FormDialog, useAction, VenueTimeInput } from '../frame';
import { counted } from '../manager/parts';

interface AddSlotProps {
  eventId: string;
  outlets: EventOutlet[];
  timeZone: string;
  doorsAt: string;
}

export function AddSlot({ eventId, outlets, timeZone, doorsAt }: AddSlotProps): ReactElement {
  const add = useAction(addSlots, 'Slot added');
  return (
    <FormDialog
      label="Add slot"
      button={{ startIcon: <AddIcon /> }}
      title="Add a slot"
      submitLabel="Add"
      schema={addSlots.body}
      defaultValues={{ outletIds: outlets.map(({ id }) => id), startsAt: doorsAt, capacity: 150 }}
      onSubmit={(body) => add.mutateAsync({ params: { eventId }, body })}
    >
      <TextInput source="name" helperText="Such as Second interval" />
      <FieldRow>
        <VenueTimeInput source="startsAt" label="Starts" timeZone={timeZone} />
        <NumberInput source="capacity" helperText="Orders at each outlet" />
      </FieldRow>
      <CheckboxGroupInput source="outletIds" label="Outlets" choices={outlets} translateChoice={false} />
    </FormDialog>
  );
}

const { moveMinutes, name, capacity } = changeSlots.body.shape;
const moveSchema = changeSlots.body.pick({}).extend({ moveMinutes: moveMinutes.unwrap() });
const editSchema = changeSlots.body.pick({}).extend({ name, capacity });

interface ChosenSlotsProps {
  eventId: string;
  chosen: SlotRecord[];
  onDone(): void;
}

export function ChosenSlots({ eventId, chosen, onDone }: ChosenSlotsProps): ReactElement {
  const change = useAction(changeSlots, 'Slots saved');
  const remove = useAction(removeSlots, 'Slots deleted');
  const params = { eventId };
  const slots = chosen.map(({ id, version }) => ({ id, version }));
  const save = (values: object): Promise<void> =>
    change.mutateAsync({ params, body: { ...values, slots } }).then(onDone);
  const [these, orders] = [counted(chosen.length, 'slot'), sumOf(chosen, ({ taken }) => taken)];
  const button = { disabled: chosen.length === 0 };
  return (
    <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1}>
      <FormDialog
        label="Move slots"
        button={button}
        title={`Move ${these}`}
        submitLabel="Move"
        schema={moveSchema}
        defaultValues={{ moveMinutes: 10 }}
        onSubmit={save}
      >
        <Typography mb={2}>
          {orders === 0
            ? 'No one has ordered for these times yet.'
            : `This moves ${counted(orders, 'order')}. Their fans and lanes are shown the new time.`}
        </Typography>
        <NumberInput
          source="moveMinutes"
          label="Minutes later"
          helperText="A negative number moves them earlier"
        />
      </FormDialog>
      <FormDialog
        label="Edit slots"
        button={button}
        title={`Edit ${these}`}
        submitLabel="Save"
        schema={editSchema}
        onSubmit={save}
      >
        <NumberInput source="capacity" helperText="Orders that each takes. Empty leaves them as they are" />
        <TextInput source="name" helperText="Empty leaves them as they are" />
      </FormDialog>
      <ConfirmButton
        {...button}
        label="Delete slots"
        question={`Delete ${these}?`}
        onConfirm={() =>
          remove.mutateAsync({ params, body: { slotIds: chosen.map(({ id }) => id) } }).then(onDone)
        }
      >
        Fans can no longer choose them.
      </ConfirmButton>
      <Typography color="textSecondary" role="status">
        {chosen.length === 0 ? 'Tick slots to change them together.' : `${these} ticked`}
      </Typography>
    </Stack>
  );
}
