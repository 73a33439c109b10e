export * from './exclusive';
export * from './rich-text';
