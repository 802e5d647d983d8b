import { createContext } from 'react';

import type { NativeViews } from '@/ports/nativeViews';
import type { AppContext } from '@/services/context';

export interface AppServices {
  context: AppContext;
  views: NativeViews;
}

export const ServicesContext = createContext<AppServices | null>(null);
