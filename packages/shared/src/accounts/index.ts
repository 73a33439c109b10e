export * from './forms';
export * from './profile';
