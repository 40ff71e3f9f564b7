export { buildWebApps as default } from '../../../dev/builds';
