export * from './books';
export * from './page-actions';
