import type { Routes } from '../types';

const Blank = (): null => null;

export type NightParams = {
  Picker: undefined;
  EventDetail: { eventId: string };
};

export const nightRoutes: Routes<NightParams> = {
  Picker: { component: Blank, path: 'choose', options: { title: 'Choose your event' } },
  EventDetail: { component: Blank, path: 'events/:eventId', options: { title: 'Event' } },
};

export const nightTabs = { Home: Blank, Events: Blank };
