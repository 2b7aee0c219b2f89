export {
  buildLogin,
  createAccount,
  createVerifiedAccount,
  type Account,
  type Login,
} from './accounts';
export type { Backend } from './start-backend';
export { startTestBackend } from './start-test-backend';
export { waitUntil } from './wait-until';
