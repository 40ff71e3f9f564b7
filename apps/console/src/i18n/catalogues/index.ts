export { answers } from './answers';
export { cohorts } from './cohorts';
export { common } from './common';
export { errors } from './errors';
export { shell } from './shell';
export { terms } from './terms';
export { validation } from './validation';
