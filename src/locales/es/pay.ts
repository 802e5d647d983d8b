import type { Messages } from '../en';

export const pay: Messages['pay'] = {};
