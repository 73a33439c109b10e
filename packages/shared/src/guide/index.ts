export * from './articles';
export * from './floor-plan';
export * from './map';
