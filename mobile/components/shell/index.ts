/** What surrounds the screens. */
export { AppRoot } from './AppRoot';
export { RouteErrorBoundary } from './RouteErrorBoundary';
export { TabBar } from './TabBar';
