export * from './outline';
export type { Problem, Remedy } from './problems';
export type { Field } from './useFields';
export * from './usePasswordChange';
export * from './usePasswordGuidance';
export * from './useSignInFlow';
export * from './words';
