import type { AppContext } from '../context';

export function startBilling(_context: AppContext): void {}
