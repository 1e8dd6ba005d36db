export { openSystemSettings } from './push/systemPermission';
