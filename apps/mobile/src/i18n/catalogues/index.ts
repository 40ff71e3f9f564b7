export { activities } from './activities';
export { auth } from './auth';
export { common } from './common';
export { shell } from './shell';
