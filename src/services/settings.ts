import type { DeviceLocale } from '@/domain/locale';
import { createDefaultSettings, type Settings, settingsSchema } from '@/domain/settings';

import type { AppContext } from './context';
import { loadPersistedStore, type PersistedStore, type StoreDependencies } from './persistedStore';

export function loadSettingsStore(
  dependencies: StoreDependencies,
  device: DeviceLocale,
): Promise<PersistedStore<Settings>> {
  return loadPersistedStore(dependencies, {
    key: 'settings.v1',
    schema: settingsSchema,
    defaultValue: createDefaultSettings(device),
  });
}

export function updateSettings(context: AppContext, changes: Partial<Settings>): Promise<void> {
  return context.settings.update((current) => ({ ...current, ...changes }));
}
