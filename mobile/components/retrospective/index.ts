/** The monthly retrospective. */
export { RetrospectiveScreen } from './RetrospectiveScreen';
