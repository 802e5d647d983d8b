import type { Messages } from '../en';

export const sites: Messages['sites'] = {};
