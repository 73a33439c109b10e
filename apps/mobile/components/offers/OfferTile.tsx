import type { OfferCard } from '@arena/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Column, Icon, Row, Tag } from '..';
import { useContentWidth } from '../../hooks/useContentWidth';
import { corner, gap } from '../../theme';
import { showUntil, speakOffer } from './offer-words';
import { OfferPicture } from './OfferPicture';

interface Props {
  offer: OfferCard;
  nowMs: number;
  /** Left out, it fills the column. */
  width?: number;
}

function useOpening({ offer, nowMs }: Props): { onPress: () => void; 'aria-label': string } {
  const { navigate } = useNavigation();
  return { onPress: () => navigate('Offer', { offerId: offer.id }), 'aria-label': speakOffer(offer, nowMs) };
}

/** A large card, led by its picture. */
export function OfferTile(props: Props): ReactNode {
  const { offer, nowMs, width } = props;
  const columnWidth = useContentWidth();
  return (
    <Card flush {...useOpening(props)} style={{ width }}>
      <OfferPicture offer={offer} width={width ?? columnWidth} labelled style={styles.wide} />
      <Column space="hair" style={styles.words}>
        <AppText variant="heading" numberOfLines={2}>
          {offer.title}
        </AppText>
        {offer.summary ? <AppText numberOfLines={2}>{offer.summary}</AppText> : null}
        <AppText variant="small" style={styles.until}>
          {showUntil(offer, nowMs)}
        </AppText>
      </Column>
    </Card>
  );
}

const THUMB = { width: 84, height: 56 };

/** A small card, for a list or a strip. */
export function OfferRow(props: Props): ReactNode {
  const { offer, nowMs, width } = props;
  return (
    <Card flush {...useOpening(props)} style={[styles.row, { width }]}>
      <OfferPicture offer={offer} width={THUMB.height * 2} style={styles.thumb} />
      <Column grow space="hair">
        <AppText variant="strong" numberOfLines={2}>
          {offer.title}
        </AppText>
        <Row wrap style={styles.facts}>
          {offer.label && <Tag label={offer.label} tone="accent" />}
          <AppText variant="small">{showUntil(offer, nowMs)}</AppText>
        </Row>
      </Column>
      {!width && <Icon name="chevron-forward" size={18} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  wide: { aspectRatio: 2 },
  words: { flexGrow: 1, padding: 12 },
  until: { marginTop: 'auto', paddingTop: gap.hair },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: gap.tight },
  thumb: { ...THUMB, borderRadius: corner.control },
  facts: { rowGap: 0 },
});
