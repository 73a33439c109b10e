export * from './draw';
export * from './prize';
export * from './wins';
export * from './window';
