import { registerRootComponent } from 'expo';
import { lazy } from 'react';

registerRootComponent(lazy(() => import('./browser/BrowserPreview')));
