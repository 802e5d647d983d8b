import type { Messages } from '../en';

export const documents: Messages['documents'] = {};
