export * from './league';
export * from './staff';
