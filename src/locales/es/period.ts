import type { Messages } from '../en';

export const period: Messages['period'] = {};
