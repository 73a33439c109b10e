import { canOrder, showItemName, showPounds, sumOf } from '@arena/shared';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ChangeQty } from '../../hooks/useAddToBasket';
import { qtyOf } from '../../rules/basket';
import { closedLabel } from '../../rules/checkout';
import { allergensOf, type Product } from '../../rules/shelves';
import type { ShopFloor } from '../../stores/shop';
import { corner, gap, palette, TOUCH_TARGET } from '../../theme';
import { AppText, Card, Column, Icon, Row, Stepper, Tag, Touchable } from '..';
import { AllergenLine } from './AllergenLine';
import { ItemPicture } from './ItemPicture';
import { ProductTags } from './ProductTags';

interface Props {
  product: Product;
  floor: ShopFloor;
  onChange: ChangeQty;
  onOpen: () => void;
}

function showPrice({ sizes }: Product): string {
  const onSale = sizes.filter(canOrder);
  const prices = (onSale.length > 0 ? onSale : sizes).map((size) => size.pricePence);
  return `${new Set(prices).size > 1 ? 'from ' : ''}${showPounds(Math.min(...prices))}`;
}

function showFacts({ outlet, sizes }: Product): string {
  const calories = sizes.flatMap((size) => size.calories ?? []);
  const range = [...new Set([Math.min(...calories), Math.max(...calories)])].join('–');
  return [
    `Lane ${outlet.laneCode}`,
    sizes.length > 1 && `${sizes.length} options`,
    calories.length > 0 && `${range} kcal`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ProductCard(props: Props): ReactNode {
  const { product, floor, onOpen } = props;
  const { sizes } = product;
  const [first] = sizes;
  const pictureWidth = useWindowDimensions().width < 360 ? 68 : 92;
  const soldOut = !sizes.some(canOrder);
  return (
    <Card flush style={styles.card}>
      <Touchable aria-hidden tabIndex={-1} onPress={onOpen}>
        <View style={soldOut && styles.faded}>
          <ItemPicture item={sizes.find((size) => size.imageUrl) ?? first} width={pictureWidth} />
        </View>
      </Touchable>
      <Column grow style={styles.words}>
        <Touchable onPress={onOpen} style={styles.about}>
          <AppText variant="heading" ink={soldOut ? 'meta' : 'headline'}>
            {sizes.length > 1 ? first.name : showItemName(first)}
          </AppText>
          <AppText variant="small">{showFacts(product)}</AppText>
          <AllergenLine category={first.category} allergens={allergensOf(sizes)} />
          <ProductTags sizes={sizes} deals={floor.deals} />
        </Touchable>
        <Row spread wrap space="hair" style={styles.buying}>
          <AppText variant="heading" ink={soldOut ? 'meta' : 'headline'}>
            {showPrice(product)}
          </AppText>
          {soldOut ? <Tag label="Sold out" tone="bad" /> : <AddControl {...props} />}
        </Row>
      </Column>
    </Card>
  );
}

function AddControl({ product: { sizes, outlet }, floor, onChange, onOpen }: Props): ReactNode {
  const [first] = sizes;
  const inBasket = sumOf(sizes, (size) => qtyOf(floor.basket.lines, size.id));
  const closed = floor.menu.takingOrders ? closedLabel(outlet, floor.nowMs) : 'Closed';
  if (closed) return <Tag label={closed} tone="waiting" />;
  if (sizes.length === 1 && inBasket > 0)
    return (
      <Stepper
        name={showItemName(first)}
        value={inBasket}
        onChange={(qty) => onChange(first, qty - inBasket)}
      />
    );
  return (
    <Touchable
      aria-label={sizes.length > 1 ? `Add ${first.name}, choose an option` : `Add ${showItemName(first)}`}
      onPress={sizes.length > 1 ? onOpen : () => onChange(first, 1)}
      style={styles.add}
    >
      <Icon name="add" size={20} ink="accent" />
      <AppText variant="strong" ink={inBasket > 0 ? 'headline' : 'accent'}>
        {inBasket > 0 ? `${inBasket} added` : 'Add'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12, padding: 12, paddingBottom: gap.tight },
  faded: { opacity: 0.4 },
  words: { gap: 2 },
  about: { gap: 3 },
  buying: { minHeight: TOUCH_TARGET },
  add: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 10,
    paddingRight: 14,
    borderRadius: corner.pill,
    backgroundColor: palette.chip,
  },
});
