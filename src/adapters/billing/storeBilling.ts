import { requireNativeModule } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Billing } from '@/ports/billing';

import { createPlayBilling } from './playBilling';
import type { PlayModule } from './playModule';
import { productIdsSchema } from './productIds';
import { createStoreKitBilling, type StoreKitModule } from './storeKitBilling';

/** Sells the products in the app config's `extra.productIds` through the phone's own store. */
export function createStoreBilling(): Billing {
  const productIds = productIdsSchema.parse(Constants.expoConfig?.extra?.productIds);
  return Platform.OS === 'ios'
    ? createStoreKitBilling(requireNativeModule<StoreKitModule>('StoreKitBilling'), productIds)
    : createPlayBilling(requireNativeModule<PlayModule>('PlayBilling'), productIds);
}
