import { canOrder, dealsFor, LIMITS, showItemName, showPounds, type MenuItem } from '@arena/shared';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChangeQty } from '../../hooks/useAddToBasket';
import { qtyOf } from '../../rules/basket';
import { closedLabel } from '../../rules/checkout';
import { fewLeftLabel, type Product } from '../../rules/shelves';
import type { ShopFloor } from '../../stores/shop';
import { gap } from '../../theme';
import { AppText, Button, ChoiceRow, Column, Icon, Notice, Row, Sheet, Stepper, type IconName } from '..';
import { AllergenLine } from './AllergenLine';
import { ItemPicture } from './ItemPicture';
import { ProductTags } from './ProductTags';

interface Props {
  product: Product;
  floor: ShopFloor;
  onChange: ChangeQty;
  onClose: () => void;
}

function showSizeFacts(size: MenuItem, inBasket: number): string {
  if (!canOrder(size)) return 'Sold out';
  return [
    size.calories !== null && `${size.calories} kcal`,
    fewLeftLabel(size.stockLeft),
    inBasket > 0 && `${inBasket} in your basket`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ItemSheet({ product: { sizes, outlet }, floor, onChange, onClose }: Props): ReactNode {
  const [sizeId, setSizeId] = useState(sizes.find(canOrder)?.id);
  const [qty, setQty] = useState(1);
  const [problem, setProblem] = useState<string | null>(null);
  const size = sizes.find(({ id }) => id === sizeId) ?? sizes[0];
  const closed = floor.menu.takingOrders ? closedLabel(outlet, floor.nowMs) : 'Closed';
  const unavailable = canOrder(size) ? closed : 'Sold out';
  const description = size.description || sizes[0].description;

  function add(): void {
    const refused = onChange(size, qty);
    setProblem(refused);
    if (!refused) onClose();
  }

  const footer = (
    <>
      {problem && <Notice tone="waiting" text={problem} />}
      <Row>
        {!unavailable && (
          <Stepper
            name={showItemName(size)}
            value={qty}
            min={1}
            max={Math.min(size.stockLeft ?? Infinity, LIMITS.qtyPerItem)}
            onChange={setQty}
          />
        )}
        <Button
          label={unavailable ?? `Add · ${showPounds(size.pricePence * qty)}`}
          disabled={unavailable !== null}
          onPress={add}
          style={styles.grow}
        />
      </Row>
    </>
  );

  return (
    <Sheet title={sizes.length > 1 ? size.name : showItemName(size)} onClose={onClose} footer={footer}>
      <Row space="base">
        <ItemPicture
          item={size.imageUrl ? size : (sizes.find((other) => other.imageUrl) ?? size)}
          width={96}
        />
        <Column grow>
          <AppText variant="figure">{showPounds(size.pricePence)}</AppText>
          <ProductTags sizes={[size]} deals={floor.deals} />
        </Column>
      </Row>
      {description ? <AppText>{description}</AppText> : null}
      {sizes.length > 1 && (
        <Column role="radiogroup" aria-label="Options">
          {sizes.map((option) => (
            <ChoiceRow
              key={option.id}
              role="radio"
              label={option.option || 'Standard'}
              detail={showSizeFacts(option, qtyOf(floor.basket.lines, option.id))}
              chosen={option.id === size.id}
              disabled={!canOrder(option)}
              end={<AppText variant="strong">{showPounds(option.pricePence)}</AppText>}
              onPress={() => setSizeId(option.id)}
            />
          ))}
        </Column>
      )}
      <Column>
        {(size.category !== 'merch' || Boolean(size.allergens?.length)) && (
          <Fact icon="nutrition-outline">
            <AllergenLine category={size.category} allergens={size.allergens} variant="body" />
            {!size.allergens && (
              <AppText variant="small">If you have an allergy, ask the lane before you order.</AppText>
            )}
            {sizes.length === 1 && size.calories !== null && (
              <AppText variant="small">{size.calories} kcal</AppText>
            )}
          </Fact>
        )}
        <Fact icon="location-outline">
          <AppText>{`Collect from lane ${outlet.laneCode}, ${outlet.name}`}</AppText>
        </Fact>
        {size.ageRestricted && (
          <Fact icon="id-card-outline">
            <AppText>Over 18s only. Staff check ID at the lane.</AppText>
          </Fact>
        )}
        {dealsFor(size, floor.deals).map((deal) => (
          <Fact key={deal.id} icon="pricetag-outline">
            <AppText>{deal.title}</AppText>
          </Fact>
        ))}
      </Column>
    </Sheet>
  );
}

const Fact = ({ icon, children }: { icon: IconName; children: ReactNode }): ReactNode => (
  <View style={styles.fact}>
    <Icon name={icon} />
    <View style={styles.grow}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: gap.tight },
  grow: { flex: 1 },
});
