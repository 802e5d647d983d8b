import { defineBackgroundTasks } from '@/adapters/backgroundTasks';
import { createDeviceEventHandlers } from '@/services/device/deviceEventHandlers';

defineBackgroundTasks(
  createDeviceEventHandlers(async () => (await import('./phoneApp')).loadContext()),
);
