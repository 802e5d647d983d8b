import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { defineBackgroundTasks } from '@/adapters/backgroundTasks';
import { createPhoneDependencies } from '@/adapters/phoneDependencies';
import { phoneViews } from '@/adapters/phoneViews';
import { App } from '@/App';
import { createDeviceEventHandlers } from '@/services/device/deviceEventHandlers';
import { createContextLoader } from '@/services/startup';

const loadContext = createContextLoader(createPhoneDependencies);

defineBackgroundTasks(createDeviceEventHandlers(loadContext));
registerRootComponent(() => createElement(App, { loadContext, views: phoneViews }));
