export * from './food-facts';
export * from './menu';
export * from './pricing';
