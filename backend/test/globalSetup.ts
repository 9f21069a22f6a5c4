/** Fails the whole run with one message when there is no PostgreSQL server. */
export { assertServerReachable as default } from './testDatabase';
