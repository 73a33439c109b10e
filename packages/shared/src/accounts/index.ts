export * from './deletion';
export * from './forms';
export * from './profile';
