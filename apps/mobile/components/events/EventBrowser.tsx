import {
  EVENT_TYPE_WORDS,
  groupEvents,
  MINUTE_MS,
  type ArenaEvent,
  type EventFilter,
  type Venue,
} from '@arena/shared';
import { useState, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import {
  AppText,
  Column,
  Field,
  FilterPills,
  IconButton,
  Loaded,
  NothingHere,
  Segments,
  StaleNotice,
  usePullToRefresh,
} from '..';
import { useServerNow } from '../../hooks/useServerNow';
import { useChosenEventId } from '../../stores/choice';
import { eventLists } from '../../stores/events';
import { gap } from '../../theme';
import { EventRow } from './EventRow';

const NO_FILTER: EventFilter = { type: 'all', words: '' };
const TYPES = [
  { value: 'all', label: 'All' },
  { value: 'concert', label: 'Concerts' },
  { value: 'hockey', label: EVENT_TYPE_WORDS.hockey.name },
] as const;

function Filters({
  filter,
  onChange,
}: {
  filter: EventFilter;
  onChange: (filter: EventFilter) => void;
}): ReactNode {
  const setWords = (words: string): void => onChange({ ...filter, words });
  return (
    <>
      <Field
        label="Search events"
        hideLabel
        icon="search"
        placeholder="Artist, team or month"
        autoCorrect={false}
        returnKeyType="search"
        value={filter.words}
        onChangeText={setWords}
        end={
          filter.words ? (
            <IconButton icon="close" label="Clear search" ink="meta" onPress={() => setWords('')} />
          ) : null
        }
      />
      <Segments
        label="Type of event"
        options={TYPES}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
    </>
  );
}

function NoEvents({ onShowAll }: { onShowAll: (() => void) | null }): ReactNode {
  return onShowAll ? (
    <NothingHere
      icon="search-outline"
      title="No events match"
      message="Check the spelling, or try another type of event."
      action={{ label: 'Show all events', onPress: onShowAll }}
    />
  ) : (
    <NothingHere
      icon="calendar-outline"
      title="Nothing announced yet"
      message="New events appear here first, so look again soon."
    />
  );
}

interface Props {
  venues: Venue[];
  venueId: string;
  onVenue: (venueId: string) => void;
  onEvent: (event: ArenaEvent) => void;
  /** Leaves out cancelled events, which cannot be chosen. */
  choosing?: boolean;
}

/** A venue's upcoming events by month, with search and a type filter. It scrolls by itself. */
export function EventBrowser({ venues, venueId, onVenue, onEvent, choosing }: Props): ReactNode {
  const copy = eventLists.useCopy({ params: { venueId } });
  const [filter, setFilter] = useState(NO_FILTER);
  const chosenId = useChosenEventId();
  const nowMs = useServerNow(MINUTE_MS);
  const events = (copy.data ?? []).filter((event) => !choosing || event.status === 'published');
  const isFiltered = filter.type !== 'all' || filter.words !== '';
  return (
    <View style={styles.list}>
      <SectionList
        sections={groupEvents(events, filter, nowMs).map((group) => ({ ...group, key: group.title }))}
        keyExtractor={(event) => event.id}
        extraData={chosenId}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={usePullToRefresh(copy.refresh)}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column style={styles.header}>
            {venues.length > 1 && (
              <FilterPills
                label="Venue"
                options={venues.map(({ id, name }) => ({ value: id, label: name }))}
                value={venueId}
                onChange={onVenue}
              />
            )}
            <Filters filter={filter} onChange={setFilter} />
            {copy.data && <StaleNotice copy={copy} />}
          </Column>
        }
        ListEmptyComponent={
          <Loaded copy={copy} quiet>
            {() => <NoEvents onShowAll={isFiltered ? () => setFilter(NO_FILTER) : null} />}
          </Loaded>
        }
        renderSectionHeader={({ section }) => (
          <AppText variant="label" role="heading" style={styles.label}>
            {section.title}
          </AppText>
        )}
        renderItem={({ item, section }) => (
          <Column style={styles.item}>
            <EventRow
              event={item}
              chosen={item.id === chosenId}
              featured={section.today}
              onPress={() => onEvent(item)}
            />
          </Column>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // On a wrapper, because the web's refresh control would apply the list's own margins twice.
  list: { flex: 1, marginHorizontal: -gap.base, marginTop: -gap.tight },
  content: { paddingHorizontal: gap.base, paddingBottom: gap.base },
  header: { marginBottom: gap.tight },
  label: { marginTop: gap.base, marginBottom: gap.tight },
  item: { marginBottom: gap.tight },
});
