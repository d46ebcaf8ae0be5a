export { confirmAction, ConfirmationHost } from './confirm-action';
