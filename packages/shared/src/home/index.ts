export * from './banner';
export * from './home';
