import type { Messages } from '../en';

export const branding: Messages['branding'] = {};
