import { changeEventItems, showItemName, stockLeftSchema, type EventItem } from '@arena/shared';
import { TextField } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { useAction } from '../frame';

/** Saves on Enter or on leaving the box. Until the editor types, it follows the live count. */
export function StockCount({ eventId, item }: { eventId: string; item: EventItem }): ReactElement {
  const [typed, setTyped] = useState<string>();
  const save = useAction(changeEventItems, 'Count saved');
  const stockLeft = typed?.trim() ? Number(typed) : null;
  const isValid = stockLeftSchema.nullable().safeParse(stockLeft).success;
  const problem = isValid ? save.error?.message : 'Use a whole number.';

  function submit(): void {
    if (typed === undefined || !isValid || save.isPending) return;
    save.mutate(
      { params: { eventId }, body: { itemIds: [item.id], stockLeft } },
      { onSuccess: () => setTyped((latest) => (latest === typed ? undefined : latest)) },
    );
  }

  return (
    <TextField
      size="small"
      margin="none"
      placeholder="No limit"
      value={typed ?? item.stockLeft ?? ''}
      error={Boolean(problem)}
      helperText={problem}
      onChange={({ target }) => setTyped(target.value)}
      onBlur={submit}
      onKeyDown={({ key }) => key === 'Enter' && submit()}
      slotProps={{
        htmlInput: { inputMode: 'numeric', 'aria-label': `${showItemName(item)}: how many are left` },
      }}
      sx={{ width: 110 }}
    />
  );
}
