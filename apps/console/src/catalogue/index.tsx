import { inZone, menuItemRecords, outletRecords, showClock, slotRecords, venueRecords } from '@arena/shared';
import MenuIcon from '@mui/icons-material/RestaurantMenuOutlined';
import SlotIcon from '@mui/icons-material/ScheduleOutlined';
import VenueIcon from '@mui/icons-material/StadiumOutlined';
import OutletIcon from '@mui/icons-material/StorefrontOutlined';
import { lazy } from 'react';
import type { ConsoleArea } from '../frame';
import { ItemForm } from './ItemForm';
import { ItemList } from './ItemList';
import { OutletForm, OutletList } from './outlets';
import { SlotForm, SlotList } from './slots';
import { VenueForm, VenueList } from './venues';

export const catalogueArea: ConsoleArea = {
  resources: [
    { records: venueRecords, noun: 'venue', list: VenueList, form: VenueForm },
    {
      records: outletRecords,
      noun: 'outlet',
      nameOf: ({ name, venueName }) => `${name}, ${venueName}`,
      list: OutletList,
      form: OutletForm,
    },
    { records: menuItemRecords, noun: 'menu item', nameOf: 'label', list: ItemList, form: ItemForm },
    {
      records: slotRecords,
      noun: 'slot',
      nameOf: ({ outletName, startsAt, timeZone }) =>
        `${outletName} at ${showClock(inZone(startsAt, timeZone))}`,
      list: SlotList,
      form: SlotForm,
    },
  ],
  pages: [{ path: '/menu-import', page: lazy(() => import('./import/MenuImport')) }],
  menu: [
    { group: 'Shop', label: 'Outlets', to: '/outlets', icon: OutletIcon },
    { group: 'Shop', label: 'Menu items', to: '/menu-items', icon: MenuIcon },
    { group: 'Shop', label: 'Slots', to: '/slots', icon: SlotIcon },
    { group: 'Set-up', label: 'Venues', to: '/venues', icon: VenueIcon },
  ],
};
