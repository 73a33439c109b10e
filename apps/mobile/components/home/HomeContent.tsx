import { isStillOn, nightPhase, showDay, type Home } from '@arena/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Column, ListRow, Pill, Section } from '..';
import { useServerNow } from '../../hooks/useServerNow';
import { ExclusiveCards } from '../content/ExclusiveCards';
import { EventRow } from '../events/EventRow';
import { EventTicket } from '../events/EventTicket';
import { OfferCards } from '../offers/OfferCards';
import { PrizeBanners } from '../prizes/PrizeBanners';
import { JoinIn } from './JoinIn';
import { NightStub } from './NightStub';

function NewsItems({ news }: Pick<Home, 'news'>): ReactNode {
  const { navigate } = useNavigation();
  if (news.length === 0) return null;
  return (
    <Section label="Latest news">
      {news.map(({ id, title, publishedAt }) => (
        <ListRow
          key={id}
          title={title}
          detail={showDay(publishedAt)}
          onPress={() => navigate('NewsArticle', { articleId: id })}
        />
      ))}
    </Section>
  );
}

interface Props {
  home: Home;
  /** For an editor's preview of another time. */
  atMs?: number;
  /** These two belong to this phone and this fan, so an editor's preview goes without them. */
  tickets?: ReactNode;
  personal?: (isOn: boolean) => ReactNode;
}

/** Home's sections. Each is absent when it has nothing. */
export function HomeContent({ home, atMs, tickets, personal }: Props): ReactNode {
  const { navigate } = useNavigation();
  const serverNow = useServerNow();
  const nowMs = atMs ?? serverNow;
  const { event, nextEvent } = home;
  const phase = nightPhase(event, nowMs);
  const isOn = isStillOn(event, nowMs);
  const openEvent = (eventId: string): void => navigate('EventDetail', { eventId });
  return (
    <>
      <EventTicket
        event={event}
        nowMs={nowMs}
        compact={phase !== 'before'}
        lead={tickets}
        overlay={
          <Pill
            role="button"
            icon="swap-horizontal"
            label="Change event"
            chosen={false}
            onPress={() => navigate('Picker')}
          />
        }
      >
        <NightStub home={home} atMs={atMs} />
      </EventTicket>
      {personal?.(isOn)}
      {!isOn && nextEvent && (
        <Section label={`Next at ${event.venueName}`}>
          <EventRow event={nextEvent} onPress={() => openEvent(nextEvent.id)} />
        </Section>
      )}
      {/* A vote or a lightshow does not wait, so on the night they come first. */}
      {phase === 'during' && <JoinIn home={home} />}
      <PrizeBanners banners={home.banners} nowMs={atMs} />
      <OfferCards offers={home.offers} nowMs={atMs} />
      {(phase === 'before' || phase === 'after') && <JoinIn home={home} />}
      <ExclusiveCards exclusives={home.exclusives} nowMs={atMs} />
      <NewsItems news={home.news} />
      {isOn && (
        <Column>
          <ListRow
            icon="pricetags-outline"
            title={`More offers at ${event.venueName}`}
            onPress={() => navigate('VenueOffers')}
          />
          <ListRow
            icon="information-circle-outline"
            title="Event details"
            onPress={() => openEvent(event.id)}
          />
        </Column>
      )}
    </>
  );
}
