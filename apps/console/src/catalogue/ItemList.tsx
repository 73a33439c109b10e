import { CATEGORY_NAMES, palette, showPounds, type MenuItemRecord } from '@arena/shared';
import ShirtIcon from '@mui/icons-material/CheckroomOutlined';
import DrinkIcon from '@mui/icons-material/LocalDrinkOutlined';
import FoodIcon from '@mui/icons-material/LunchDiningOutlined';
import { Avatar, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { DataTable, SelectInput, useListContext } from 'react-admin';
import { choicesFrom, PickByName, RecordList, Tag } from '../frame';
import { ExportButton, ImportLink } from './menu-file-buttons';

const ICONS = { food: <FoodIcon />, drink: <DrinkIcon />, merch: <ShirtIcon /> };

const nameWithPicture = ({ imageUrl, category, label }: MenuItemRecord): ReactElement => (
  <Stack direction="row" alignItems="center" gap={1.5}>
    <Avatar
      variant="rounded"
      alt=""
      src={imageUrl?.startsWith('/media/') ? `${imageUrl}?w=80` : (imageUrl ?? undefined)}
      sx={{ width: 36, height: 36, bgcolor: palette.chip, color: palette.meta }}
    >
      {ICONS[category]}
    </Avatar>
    {label}
  </Stack>
);

const notes = (item: MenuItemRecord): ReactElement => (
  <Stack direction="row" flexWrap="wrap" gap={0.5}>
    {!item.available && <Tag tone="bad">Switched off</Tag>}
    {item.ageRestricted && <Tag tone="staff">18+</Tag>}
    {!item.everyEvent && <Tag tone="info">Chosen events</Tag>}
    {!item.allergens && item.category !== 'merch' && <Tag tone="waiting">Allergens not stated</Tag>}
  </Stack>
);

const Col = DataTable.Col<MenuItemRecord>;

export const itemColumns = ({ withOutlet }: { withOutlet: boolean }): ReactElement[] => [
  <Col key="name" source="label" label="Item" render={nameWithPicture} />,
  <Col key="section" source="section" />,
  ...(withOutlet ? [<Col key="outlet" source="outletName" label="Outlet" />] : []),
  <Col key="notes" label="Notes" render={notes} />,
  <Col
    key="price"
    source="pricePence"
    label="Price"
    align="right"
    render={(item) => showPounds(item.pricePence)}
  />,
];

function FileActions(): ReactElement {
  const { outletId } = useListContext().filterValues as { outletId?: string };
  return (
    <>
      {outletId && <ExportButton outletId={outletId} />}
      <ImportLink outletId={outletId} />
    </>
  );
}

export const ItemList = (): ReactElement => (
  <RecordList
    hint="Each size is an item of its own. Choose an outlet to export its menu."
    empty="Import your till’s export, or add items one by one."
    perPage={50}
    actions={<FileActions />}
    filters={[
      <PickByName key="outlet" source="outletId" reference="outlets" label="Outlet" alwaysOn />,
      <SelectInput
        key="kind"
        source="category"
        label="Kind"
        choices={choicesFrom(CATEGORY_NAMES)}
        alwaysOn
      />,
    ]}
  >
    {itemColumns({ withOutlet: true })}
  </RecordList>
);
