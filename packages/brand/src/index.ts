export * from './dueMarks';
export * from './logo';
export * from './tokens';
