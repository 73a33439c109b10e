import type { EventOutline } from '@arena/shared';
import { openTab } from '../../navigation/actions';
import { chooseEvent } from '../../stores/choice';

export function goToEvent(event: EventOutline): void {
  chooseEvent(event);
  openTab('Home');
}
