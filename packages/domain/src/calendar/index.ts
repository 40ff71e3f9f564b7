export * from './agenda';
export * from './copy';
export * from './dues';
export * from './edits';
export * from './highlights';
export * from './layout';
export * from './rhythm';
export * from './spans';
