import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

// Both sets are imported dynamically: sql.js cannot be bundled for a phone, nor the map for the web.
if (Platform.OS === 'web') {
  registerRootComponent(lazy(() => import('./browser/BrowserPreview')));
} else {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a task that is defined asynchronously is unregistered
  require('./phone/backgroundTasks');
  registerRootComponent(lazy(() => import('./phone/PhoneDevApp')));
}
