import type { Messages } from '../en';

export const surfaces: Messages['surfaces'] = {};
