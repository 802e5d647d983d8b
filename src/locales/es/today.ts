import type { Messages } from '../en';

export const today: Messages['today'] = {};
