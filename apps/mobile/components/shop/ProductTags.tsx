import { canOrder, dealLabel, dealsFor, DIET_NAMES, sumOf, type Deal } from '@arena/shared';
import type { ReactNode } from 'react';
import { dietsOf, fewLeftLabel, type Product } from '../../rules/shelves';
import { Row, Tag } from '..';

export function ProductTags({ sizes, deals }: { sizes: Product['sizes']; deals: Deal[] }): ReactNode {
  const onSale = sizes.filter(canOrder);
  const fewLeft = fewLeftLabel(sumOf(onSale, ({ stockLeft }) => stockLeft ?? Infinity));
  const offers = new Set(onSale.flatMap((size) => dealsFor(size, deals)).map(({ rule }) => dealLabel(rule)));
  const tags = [
    ...[...offers].map((label) => <Tag key={label} label={label} tone="accent" icon="pricetag" />),
    fewLeft && <Tag key="few" label={fewLeft} tone="waiting" />,
    sizes.some((size) => size.ageRestricted) && <Tag key="age" label="18+" />,
    ...dietsOf(sizes).map((diet) => <Tag key={diet} label={DIET_NAMES[diet]} tone="good" />),
  ].filter(Boolean);
  return tags.length > 0 ? (
    <Row wrap space="hair">
      {tags}
    </Row>
  ) : null;
}
