import type { DietaryNeeds } from '../rules/shelves';
import { savedStore } from './frame/saved-store';

export const NO_NEEDS: DietaryNeeds = { diets: [], avoid: [] };

/** Kept on the phone only, so that an allergy is set once and never sent anywhere. */
export const useDietaryNeeds = savedStore('dietary-needs', NO_NEEDS, { personal: true });
