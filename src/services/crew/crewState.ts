import type { StoreDependencies } from '../persistedStore';

export type CrewState = object;

export async function loadCrewState(_dependencies: StoreDependencies): Promise<CrewState> {
  return {};
}
