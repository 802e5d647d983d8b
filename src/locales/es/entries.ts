import type { Messages } from '../en';

export const entries: Messages['entries'] = {};
