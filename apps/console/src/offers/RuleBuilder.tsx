import {
  CATEGORY_NAMES,
  choicesOf,
  describeRule,
  isEmptyChoice,
  priceRuleSchema,
  type ItemChoice,
  type MenuItemRecord,
  type PriceRule,
} from '@arena/shared';
import AddIcon from '@mui/icons-material/Add';
import { Alert, Button, Stack, ToggleButton, ToggleButtonGroup, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { BooleanInput, CheckboxGroupInput, NumberInput, useGetMany, type RaRecord } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { choicesFrom, FieldRow, PickByName, PoundsInput } from '../frame';
import { fitToSchema } from '../frame/forms/check-values';

type Kind = PriceRule['kind'] | 'none';

const KINDS: Record<Kind, string> = {
  none: 'No price change',
  percent: 'Percentage off',
  amount: 'Amount off',
  bundle: 'Bundle',
};
const PARTS = { fewest: 2, most: 4 };
const NOTHING: ItemChoice = { menuItemIds: [], categories: [] };

const itemName = (item: RaRecord): string => `${item.label} · ${item.outletName}`;

function ChoiceInputs({ source, label }: { source: string; label: string }): ReactElement {
  const venueId = useWatch({ name: 'venueId' });
  return (
    <FieldRow>
      <PickByName
        multiple
        source={`${source}.menuItemIds`}
        reference="menu-items"
        label={label}
        filter={venueId ? { venueId } : {}}
        optionText={itemName}
      />
      <CheckboxGroupInput
        source={`${source}.categories`}
        label="Or anything in"
        choices={choicesFrom(CATEGORY_NAMES)}
        helperText={false}
      />
    </FieldRow>
  );
}

function BundleInputs({ parts }: { parts: ItemChoice[] }): ReactElement {
  const { setValue } = useFormContext();
  const setParts = (next: ItemChoice[]): void => setValue('rule.parts', next, { shouldDirty: true });
  return (
    <>
      <Typography color="textSecondary" mb={1}>
        The fan takes one item from each part.
      </Typography>
      {parts.map((_, index) => (
        <ChoiceInputs key={index} source={`rule.parts.${index}`} label={`Part ${index + 1}`} />
      ))}
      <Stack direction="row" gap={1} mb={2}>
        <Button
          startIcon={<AddIcon />}
          disabled={parts.length >= PARTS.most}
          onClick={() => setParts([...parts, NOTHING])}
        >
          Add a part
        </Button>
        {parts.length > PARTS.fewest && (
          <Button color="inherit" onClick={() => setParts(parts.slice(0, -1))}>
            Remove part {parts.length}
          </Button>
        )}
      </Stack>
      <FieldRow>
        <PoundsInput source="rule.pricePence" label="Bundle price" />
        <div />
      </FieldRow>
    </>
  );
}

function MoneyOffInputs({ kind }: { kind: 'percent' | 'amount' }): ReactElement {
  return (
    <>
      <FieldRow>
        {kind === 'percent' ? (
          <NumberInput source="rule.percent" label="Per cent off" min={1} max={100} />
        ) : (
          <PoundsInput source="rule.amountPence" label="Pounds off" helperText="Once in each checkout." />
        )}
        <PoundsInput
          source="rule.minimumSpendPence"
          label="Minimum spend"
          helperText="On the items below, at menu prices. 0 means none."
        />
      </FieldRow>
      <ChoiceInputs source="rule.items" label="Items" />
    </>
  );
}

function RuleInWords({ draft }: { draft: object }): ReactElement | null {
  const rule = priceRuleSchema.safeParse(fitToSchema(priceRuleSchema, draft)).data;
  const choices = rule ? choicesOf(rule) : [];
  const ids = choices.flatMap((choice) => choice.menuItemIds);
  const { data: items = [] } = useGetMany<MenuItemRecord>('menu-items', { ids }, { enabled: ids.length > 0 });
  if (!rule || choices.some(isEmptyChoice)) return null;
  return (
    <Alert severity="info" role="status" sx={{ mt: 1 }}>
      Fans will read: {describeRule(rule, items)}
    </Alert>
  );
}

export function RuleBuilder(): ReactElement {
  const { setValue, clearErrors } = useFormContext();
  const rule: PriceRule | null | undefined = useWatch({ name: 'rule' });

  // What was entered for another kind is kept, and the contract drops it on saving.
  function chooseKind(kind: Kind | null): void {
    if (!kind) return;
    const next =
      kind === 'none'
        ? null
        : { minimumSpendPence: 0, items: NOTHING, parts: [NOTHING, NOTHING], ...rule, kind };
    setValue('rule', next, { shouldDirty: true });
    clearErrors('rule');
  }

  return (
    <>
      <ToggleButtonGroup
        exclusive
        size="small"
        color="primary"
        aria-label="Price change"
        value={rule?.kind ?? 'none'}
        onChange={(_click, kind) => chooseKind(kind)}
        sx={{ mb: 2 }}
      >
        {Object.entries(KINDS).map(([kind, name]) => (
          <ToggleButton key={kind} value={kind}>
            {name}
          </ToggleButton>
        ))}
      </ToggleButtonGroup>
      {rule?.kind ? (
        <>
          {rule.kind === 'bundle' ? <BundleInputs parts={rule.parts} /> : <MoneyOffInputs kind={rule.kind} />}
          <BooleanInput
            source="rule.includeAgeRestricted"
            label="Include age-restricted items"
            helperText="Check your licence's conditions on alcohol promotions first."
          />
          <FieldRow>
            <NumberInput
              source="perPersonLimit"
              label="Uses per person"
              min={1}
              helperText="One checkout is one use. Empty means no limit."
            />
            <NumberInput
              source="totalLimit"
              label="Uses in total"
              min={1}
              helperText="Empty means no limit."
            />
          </FieldRow>
          <RuleInWords draft={rule} />
        </>
      ) : (
        <Typography color="textSecondary">Fans see the offer, and their basket is not changed.</Typography>
      )}
    </>
  );
}
