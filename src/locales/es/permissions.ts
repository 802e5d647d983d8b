import type { Messages } from '../en';

export const permissions: Messages['permissions'] = {};
