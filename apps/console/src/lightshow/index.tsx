import LightshowIcon from '@mui/icons-material/FlareOutlined';
import type { ReactElement } from 'react';
import type { ConsoleArea } from '../frame';
import { EventPage } from '../manager/EventPage';
import { EventLightshow } from './EventLightshow';

const LightshowPage = (): ReactElement => (
  <EventPage title="Lightshow">{(event) => <EventLightshow eventId={event.id} />}</EventPage>
);

export const lightshowArea: ConsoleArea = {
  resources: [],
  pages: [{ path: '/lightshow', page: LightshowPage }],
  menu: [{ group: 'Fans', label: 'Lightshow', to: '/lightshow', icon: LightshowIcon }],
};
