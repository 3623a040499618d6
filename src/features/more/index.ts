export { MoreScreen } from './screens/MoreScreen';

export type MoreRouteParams = { More: undefined };
