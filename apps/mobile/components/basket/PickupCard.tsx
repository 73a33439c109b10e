import { showClock, showItemName, showPounds, type PricedLine } from '@arena/shared';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ChangeQty } from '../../hooks/useAddToBasket';
import { closedLabel, type Pickup } from '../../rules/checkout';
import { chooseSlot } from '../../stores/basket';
import type { ShopFloor } from '../../stores/shop';
import { gap, palette } from '../../theme';
import { AppText, Card, Column, Icon, Notice, Row, Rule, Section, Stepper, Tag, Touchable } from '..';
import { AllergenLine } from '../shop/AllergenLine';
import { RoomTag, showClosing, showSlot, SlotSheet } from './SlotSheet';

interface Props {
  pickup: Pickup;
  floor: ShopFloor;
  onChange: ChangeQty;
}

/** One outlet's lines, and when they will be collected. */
export function PickupCard({ pickup: { outlet, lines, slot, lostSlot }, floor, onChange }: Props): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const closed = closedLabel(outlet, floor.nowMs);
  return (
    <Section
      label={`Lane ${outlet.laneCode} · ${outlet.name}`}
      action={closed && <Tag label={closed} tone="waiting" />}
    >
      {slot && lostSlot && (
        <Notice
          tone="waiting"
          text={`${showClock(lostSlot.startsAt)} is no longer available, so your time is now ${showClock(slot.startsAt)}.`}
        />
      )}
      <Card flush>
        {lines.map((line) => (
          <LineRow key={line.item.id} line={line} onChange={onChange} />
        ))}
        {slot && (
          <Touchable onPress={() => setChoosing(true)} style={styles.slot}>
            <Icon name="time-outline" size={22} ink="accent" />
            <Column grow style={styles.words}>
              <AppText variant="strong">{`Collect at ${showSlot(slot)}`}</AppText>
              <Row wrap>
                <AppText variant="small">{showClosing(slot, floor.nowMs)}</AppText>
                <RoomTag slot={slot} />
              </Row>
            </Column>
            <AppText variant="strong" ink="accent">
              Change
            </AppText>
          </Touchable>
        )}
      </Card>
      {choosing && slot && (
        <SlotSheet
          outlet={outlet}
          chosenId={slot.id}
          nowMs={floor.nowMs}
          onChoose={(slotId) => chooseSlot(floor.menu.eventId, outlet.id, slotId)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Section>
  );
}

function LineRow({ line: { item, qty }, onChange }: { line: PricedLine; onChange: ChangeQty }): ReactNode {
  const name = showItemName(item);
  return (
    <>
      <Column style={styles.line}>
        <AppText variant="heading">{name}</AppText>
        <AllergenLine category={item.category} allergens={item.allergens} />
        <Row>
          <Row grow wrap style={styles.price}>
            <AppText variant="heading">{showPounds(item.pricePence * qty)}</AppText>
            {qty > 1 && <AppText variant="small">{`${showPounds(item.pricePence)} each`}</AppText>}
            {item.ageRestricted && <Tag label="18+" />}
          </Row>
          <Stepper name={name} value={qty} onChange={(wanted) => onChange(item, wanted - qty)} />
        </Row>
      </Column>
      <Rule />
    </>
  );
}

const styles = StyleSheet.create({
  line: { gap: 2, paddingHorizontal: gap.base, paddingTop: 12, paddingBottom: gap.tight },
  price: { rowGap: 0 },
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: gap.base,
    paddingVertical: 12,
    backgroundColor: palette.inset,
  },
  words: { gap: 2 },
});
