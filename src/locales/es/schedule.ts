import type { Messages } from '../en';

export const schedule: Messages['schedule'] = {};
