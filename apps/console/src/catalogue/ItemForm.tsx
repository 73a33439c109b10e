import { CATEGORY_NAMES, DIET_NAMES, menuItemRecords, type MenuItemRecord } from '@arena/shared';
import type { ReactElement } from 'react';
import {
  BooleanInput,
  CheckboxGroupInput,
  NumberInput,
  SelectInput,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { useWatch } from 'react-hook-form';
import { AddButton, choicesFrom, FieldRow, Panel, PickByName, PoundsInput, RecordForm } from '../frame';
import { MediaInput } from '../offers/MediaInput';
import { AllergensInput } from './AllergensInput';

const NEW_ITEM = { vatPercent: 20, available: true, everyEvent: true };

function Basics(): ReactElement {
  const isSaved = Boolean(useRecordContext());
  return (
    <Panel title="Item">
      <FieldRow>
        <TextInput source="name" helperText="Items with the same name are sizes of one another" />
        <TextInput source="option" label="Size" helperText="Such as Pint or XL. Empty if there is only one" />
      </FieldRow>
      <FieldRow>
        <PickByName source="outletId" reference="outlets" label="Outlet" readOnly={isSaved} />
        <SelectInput
          source="category"
          label="Kind"
          choices={choicesFrom(CATEGORY_NAMES)}
          helperText="Credit pays for food and drink only"
        />
        <TextInput source="section" helperText="Its heading in the shop" />
      </FieldRow>
      <FieldRow>
        <PoundsInput source="pricePence" label="Price" helperText="Including VAT" />
        <NumberInput source="vatPercent" label="VAT rate (%)" step="any" />
        <TextInput source="tillId" label="Till id" helperText="Matches it to a row when importing" />
      </FieldRow>
      <TextInput source="description" multiline />
      <MediaInput source="imageUrl" label="Picture" />
    </Panel>
  );
}

function FoodFacts(): ReactElement | null {
  if (useWatch({ name: 'category' }) === 'merch') return null;
  return (
    <Panel title="What is in it">
      <AllergensInput />
      <FieldRow>
        <CheckboxGroupInput source="diets" label="Suitable for" choices={choicesFrom(DIET_NAMES)} />
        <NumberInput source="calories" label="Calories (kcal)" />
      </FieldRow>
    </Panel>
  );
}

function AddSize(): ReactElement {
  const item = menuItemRecords.input.parse(useRecordContext<MenuItemRecord>());
  return (
    <AddButton
      variant="outlined"
      label="Add another size"
      prefill={{ ...item, option: '', tillId: null, calories: null }}
    />
  );
}

export const ItemForm = (): ReactElement => (
  <RecordForm
    defaultValues={NEW_ITEM}
    actions={<AddSize />}
    deleteWarning="It leaves the shop at once. Orders already placed keep it."
  >
    <Basics />
    <FoodFacts />
    <Panel title="Selling">
      <FieldRow>
        <BooleanInput
          source="available"
          label="Available"
          helperText="Off shows it as sold out at every event"
        />
        <BooleanInput
          source="everyEvent"
          label="Sold at every event"
          helperText="Turn this off for a band’s shirts, then put them on sale from their concert’s page"
        />
        <BooleanInput source="ageRestricted" label="18 and over" helperText="Applies to all of its sizes" />
      </FieldRow>
    </Panel>
  </RecordForm>
);
