import type { Messages } from '../en';

export const shifts: Messages['shifts'] = {};
