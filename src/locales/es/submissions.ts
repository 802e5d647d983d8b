import type { Messages } from '../en';

export const submissions: Messages['submissions'] = {};
