export { activities } from './activities';
export { apprentices } from './apprentices';
export { auth } from './auth';
export { common } from './common';
export { form } from './form';
export { shell } from './shell';
export { sync } from './sync';
export { unsent } from './unsent';
