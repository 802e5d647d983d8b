import type { Messages } from '../en';

export const statistics: Messages['statistics'] = {};
