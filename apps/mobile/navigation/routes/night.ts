import { eventLinkPath, HOME_PREVIEW } from '@arena/shared';
import { EventDetailScreen } from '../../screens/events/EventDetailScreen';
import { EventLinkScreen } from '../../screens/events/EventLinkScreen';
import { EventsScreen } from '../../screens/events/EventsScreen';
import { PickerScreen } from '../../screens/events/PickerScreen';
import { HomePreviewScreen } from '../../screens/home/HomePreviewScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';
import type { Routes } from '../types';

export type NightParams = {
  Picker: undefined;
  EventDetail: { eventId: string };
  EventLink: { eventId: string };
  HomePreview: undefined;
};

export const nightRoutes: Routes<NightParams> = {
  Picker: { component: PickerScreen, path: 'choose', options: { title: 'Choose your event' } },
  EventDetail: { component: EventDetailScreen, path: 'events/:eventId', options: { title: 'Event' } },
  EventLink: {
    component: EventLinkScreen,
    path: eventLinkPath(':eventId').slice(1),
    options: { title: 'Event' },
  },
  HomePreview: {
    component: HomePreviewScreen,
    path: HOME_PREVIEW.path,
    options: { title: 'Preview', headerShown: false },
  },
};

export const nightTabs = { Home: HomeScreen, Events: EventsScreen };
