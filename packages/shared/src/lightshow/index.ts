export * from './flash-limit';
export * from './show';
export * from './timeline';
