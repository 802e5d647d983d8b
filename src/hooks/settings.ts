import type { Settings } from '@/domain/settings';
import { updateSettings } from '@/services/settings';

import { type ServiceMutation, useLocalQuery, useServiceMutation } from './localData';

export function useSettings(): Settings {
  return useLocalQuery(['settings'], (context) => context.settings.get());
}

export function useUpdateSettings(): ServiceMutation<Partial<Settings>> {
  return useServiceMutation(updateSettings);
}
