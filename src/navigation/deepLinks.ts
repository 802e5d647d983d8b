import type { NavigationState, PartialState } from '@react-navigation/native';

import type { TabParamList } from './routes';

const TABS_BY_PATH = new Map<string, keyof TabParamList>([
  ['today', 'Today'],
  ['sites', 'Sites'],
  ['entries', 'Entries'],
  ['pay-period', 'PayPeriod'],
  ['settings', 'Settings'],
]);

/** Any app can send a URL, so a URL selects a tab and nothing else: its parameters are ignored. */
export function getStateFromPath(path: string): PartialState<NavigationState> | undefined {
  const firstSegment = path.split(/[/?#]/).find((segment) => segment !== '') ?? '';
  const tab = TABS_BY_PATH.get(firstSegment);
  return tab && { routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }] };
}
