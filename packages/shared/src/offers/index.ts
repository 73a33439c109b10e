export * from './apply-deals';
export * from './deal';
export * from './deal-words';
export { choicesOf, dealsFor, isEmptyChoice, type DealLine } from './eligibility';
export * from './near-deal';
export * from './offer';
