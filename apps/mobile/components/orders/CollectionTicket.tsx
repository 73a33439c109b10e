import {
  CANCEL_REASON_TEXT,
  ORDER_PROGRESS,
  ORDER_STATE_LOOK,
  showClock,
  showDay,
  type Order,
} from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { isToCollect, needsId } from '../../rules/orders';
import { corner, gap, palette } from '../../theme';
import { AppText, Column, Icon, Notice, Row, Ticket } from '..';

function headlineOf(order: Order, toCollect: boolean): string {
  if (order.state === 'collected') return 'Collected. Enjoy!';
  if (order.state === 'refunded') return 'This order was refunded';
  if (order.state === 'cancelled') return 'This order was cancelled';
  if (order.state === 'pending_payment') return 'Waiting for your payment';
  if (!toCollect) return 'This order was not collected';
  if (order.state === 'ready') return `Ready at lane ${order.laneCode}`;
  return order.state === 'preparing' ? 'Your order is being prepared' : 'Your order is in';
}

export function CollectionTicket({ order, nowMs }: { order: Order; nowMs: number }): ReactNode {
  const toCollect = isToCollect(order, nowMs);
  const { label, tone } = ORDER_STATE_LOOK[order.state];
  const ready = toCollect && order.state === 'ready';
  const onTrack = ORDER_PROGRESS.includes(order.state);
  const reason = order.cancelReason && CANCEL_REASON_TEXT[order.cancelReason];
  return (
    <Ticket
      top={
        <View
          aria-live="polite"
          testID="order-state"
          style={[styles.band, { backgroundColor: ready ? palette.good : palette.inset }]}
        >
          {ready && <Icon name="checkmark-circle" ink="ground" />}
          <AppText variant="label" ink={ready ? 'ground' : tone}>
            {label}
          </AppText>
        </View>
      }
      eyebrow={[order.outletName, order.slotName].filter(Boolean).join(' · ')}
      eyebrowInk="meta"
      title={headlineOf(order, toCollect)}
      facts={[
        { label: 'Lane', value: order.laneCode },
        { label: showDay(order.slotStart), value: showClock(order.slotStart) },
        { label: 'Order', value: order.orderCode },
      ]}
    >
      {(onTrack || reason) && (
        <Column space="base">
          {toCollect && order.collectionCode && <CollectionCode code={order.collectionCode} />}
          {toCollect && needsId(order) && (
            <Notice tone="waiting" icon="id-card-outline" text="Bring photo ID. This order has 18+ items." />
          )}
          {onTrack ? <Progress order={order} /> : <AppText centred>{reason}</AppText>}
        </Column>
      )}
    </Ticket>
  );
}

function CollectionCode({ code }: { code: string }): ReactNode {
  // On a short phone the whole QR code must still show without scrolling.
  const short = useWindowDimensions().height < 700;
  return (
    <Column style={styles.code}>
      <Column style={styles.words}>
        <AppText variant="small" centred>
          Show this at the lane
        </AppText>
        <View accessible role="img" aria-label={`Collection code ${[...code].join(' ')}`}>
          <AppText
            variant="hero"
            centred
            numberOfLines={1}
            adjustsFontSizeToFit
            testID="collection-code"
            style={styles.letters}
          >
            {code}
          </AppText>
        </View>
      </Column>
      <View
        accessible
        role="img"
        aria-label="QR code of the collection code"
        style={[styles.qr, short && styles.smallQr]}
      >
        <QRCode value={code} size={short ? 105 : 156} ecl="Q" />
      </View>
    </Column>
  );
}

function Progress({ order }: { order: Order }): ReactNode {
  const reached = ORDER_PROGRESS.indexOf(order.state);
  return (
    <Row
      space="hair"
      accessible
      role="img"
      aria-label={`Step ${reached + 1} of ${ORDER_PROGRESS.length}: ${ORDER_STATE_LOOK[order.state].label}`}
    >
      {ORDER_PROGRESS.map((state, step) => (
        <Column key={state} grow space="hair">
          <View style={[styles.step, step <= reached && styles.reached]} />
          <AppText
            variant="small"
            centred
            numberOfLines={1}
            adjustsFontSizeToFit
            ink={step === reached ? 'headline' : 'meta'}
          >
            {ORDER_STATE_LOOK[state].label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.tight,
    minHeight: 40,
  },
  code: { alignItems: 'center' },
  words: { gap: 0, alignSelf: 'stretch' },
  letters: { fontSize: 44, lineHeight: 54, letterSpacing: 4 },
  // A scanner needs a white margin around the code.
  qr: { padding: gap.section, borderRadius: corner.card, backgroundColor: palette.headline },
  smallQr: { padding: gap.base },
  step: { height: 5, borderRadius: corner.pill, backgroundColor: palette.outline },
  reached: { backgroundColor: palette.accent },
});
