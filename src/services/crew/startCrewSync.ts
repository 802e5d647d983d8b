import type { AppContext } from '../context';

export function startCrewSync(_context: AppContext): void {}
