import { showAllergens, type Allergen, type Category } from '@arena/shared';
import type { ReactNode } from 'react';
import { AppText, type TextVariant } from '..';

interface Props {
  category: Category;
  allergens: Allergen[] | null;
  variant?: TextVariant;
}

/** "Not stated" is a warning, so that it never reads as "none". A shirt has nothing to state. */
export function AllergenLine({ category, allergens, variant = 'small' }: Props): ReactNode {
  if (category === 'merch' && !allergens?.length) return null;
  return (
    <AppText variant={variant} ink={allergens ? undefined : 'waiting'}>
      {showAllergens(allergens)}
    </AppText>
  );
}
