export * from './editing';
export * from './entering';
export * from './options';
