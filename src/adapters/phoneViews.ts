import Constants from 'expo-constants';
import { Appearance, Platform } from 'react-native';

import type { NativeViews } from '@/ports/nativeViews';

import { AndroidDateTimePicker } from './views/AndroidDateTimePicker';
import { DocumentPreview } from './views/DocumentPreview';
import { IosDateTimePicker } from './views/IosDateTimePicker';
import { SiteMap } from './views/SiteMap';

// Google Maps crashes the app when it is mounted without a key. Apple Maps needs none.
const hasMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

export const phoneViews: NativeViews = {
  SiteMap: hasMap ? SiteMap : null,
  DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  DocumentPreview,
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
