import { showDayAndClock, type Offer } from '@arena/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Column,
  Icon,
  Loaded,
  Notice,
  Row,
  Screen,
  Section,
  Tag,
} from '../../components';
import { EventAccent } from '../../components/content/EventAccent';
import { RichText } from '../../components/content/RichText';
import { OfferPicture } from '../../components/offers/OfferPicture';
import { BackToHome } from '../../components/home/BackToHome';
import { useContentWidth } from '../../hooks/useContentWidth';
import { openTab } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/types';
import { useChoice } from '../../stores/choice';
import { useOffer } from '../../stores/offers';
import { useProfile } from '../../stores/session';
import { corner } from '../../theme';

const FEW_LEFT = 50;

export function OfferScreen({ route }: ScreenProps<'Offer'>): ReactNode {
  const { offerId } = route.params;
  const copy = useOffer(offerId);
  const isUsedUp = useProfile()?.usedUpOfferIds.includes(offerId);
  if (copy.ended) {
    return (
      <BackToHome
        icon="pricetags-outline"
        title="This offer is not running"
        message="It has ended, or has not started yet. Home has the latest offers."
      />
    );
  }
  const whyNot = isUsedUp
    ? 'You have used this offer as often as it allows.'
    : copy.data?.usesLeft === 0 && 'This offer has all been claimed.';
  return (
    <EventAccent eventId={copy.data?.event?.id}>
      <Screen
        onRefresh={copy.refresh}
        footer={copy.data?.ruleText && !whyNot && <WayToItems offer={copy.data} />}
      >
        <Loaded copy={copy}>
          {(offer) => (
            <>
              {whyNot && <Notice text={whyNot} />}
              <Headline offer={offer} />
              {offer.ruleText && <HowItWorks offer={offer} />}
              {offer.terms ? (
                <Section label="Terms">
                  <AppText ink="meta">{offer.terms}</AppText>
                </Section>
              ) : null}
            </>
          )}
        </Loaded>
      </Screen>
    </EventAccent>
  );
}

function Headline({ offer }: { offer: Offer }): ReactNode {
  const width = useContentWidth();
  const { usesLeft } = offer;
  return (
    <Column space="base">
      <OfferPicture offer={offer} width={width} labelled style={styles.picture} />
      <Column>
        <AppText variant="label">{offer.event?.title ?? 'Venue offer'}</AppText>
        <AppText variant="title" role="heading">
          {offer.title}
        </AppText>
        <Row wrap>
          <Tag icon="time-outline" label={`Valid until ${showDayAndClock(offer.validUntil)}`} />
          {usesLeft && usesLeft <= FEW_LEFT ? <Tag tone="waiting" label={`${usesLeft} left`} /> : null}
        </Row>
      </Column>
      <RichText text={offer.body} />
    </Column>
  );
}

function HowItWorks({ offer }: { offer: Offer }): ReactNode {
  return (
    <Section label="How it works">
      <Card stripe="accent">
        <AppText variant="heading">{offer.ruleText}</AppText>
        {offer.conditions.map((condition) => (
          <Row key={condition} style={styles.condition}>
            <Icon name="checkmark" size={18} />
            <Column grow>
              <AppText>{condition}</AppText>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

/** Shop sells for the chosen event, so an offer for another night leads to that night first. */
function WayToItems({ offer }: { offer: Offer }): ReactNode {
  const { navigate } = useNavigation();
  const { venueId, eventId } = useChoice();
  const { event } = offer;
  if (event && event.id !== eventId)
    return <Button label="See this event" onPress={() => navigate('EventDetail', { eventId: event.id })} />;
  if (!eventId || offer.venueId !== venueId)
    return <Button label="Choose an event to use it" onPress={() => navigate('Picker')} />;
  return <Button label="Shop this offer" onPress={() => openTab('Shop', { offerId: offer.id })} />;
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 2, borderRadius: corner.card },
  condition: { alignItems: 'flex-start' },
});
