import type { ArenaEvent } from '@arena/shared';
import { openSettings } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, FailureNotice, Notice, Row } from '..';
import { addToCalendar, type CalendarOutcome } from '../../device/calendar';
import { useAction } from '../../hooks/useAction';
import { venueCopies } from '../../stores/events';
import { calendarEntryFor } from '../../utils/calendar-entry';

const OUTCOMES: Record<CalendarOutcome, ComponentProps<typeof Notice> | null> = {
  saved: { tone: 'good', text: 'Added to your calendar.' },
  downloaded: { tone: 'good', text: 'Open the downloaded file to add it to your calendar.' },
  unknown: null,
  no_calendar: {
    tone: 'waiting',
    text: 'This phone has no calendar. Set one up in your calendar app, then try again.',
  },
  denied: {
    tone: 'waiting',
    text: 'Arena is not allowed to add to your calendar. Allow calendar access in Settings, then try again.',
    action: { label: 'Settings', onPress: () => openSettings() },
  },
};

export function EventActions({ event }: { event: ArenaEvent }): ReactNode {
  const venue = venueCopies.useSaved({})?.find(({ id }) => id === event.venueId);
  const [outcome, setOutcome] = useState<CalendarOutcome>('unknown');
  const calendar = useAction(async () => setOutcome(await addToCalendar(calendarEntryFor(event, venue))));
  const tickets = useAction(openBrowserAsync);
  const { ticketUrl } = event;
  const notice = OUTCOMES[outcome];
  return (
    <>
      <Row wrap>
        {ticketUrl && (
          <Button
            kind="secondary"
            compact
            icon="ticket-outline"
            label="Buy tickets"
            onPress={() => tickets.run(ticketUrl)}
            style={styles.button}
          />
        )}
        <Button
          kind="secondary"
          compact
          icon="calendar-outline"
          label="Add to calendar"
          onPress={calendar.run}
          style={styles.button}
        />
      </Row>
      {notice && <Notice {...notice} />}
      <FailureNotice failure={calendar.failure ?? tickets.failure} />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
