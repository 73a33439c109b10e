import { eventRecords } from '@arena/shared';
import EventIcon from '@mui/icons-material/EventOutlined';
import type { ConsoleArea } from '../frame';
import { EventList } from './EventList';
import { EventPage } from './EventPage';

export const nightArea: ConsoleArea = {
  resources: [{ records: eventRecords, noun: 'event', nameOf: 'title', list: EventList, form: EventPage }],
  pages: [],
  menu: [{ group: 'Programme', label: 'Events', to: '/events', icon: EventIcon }],
};
