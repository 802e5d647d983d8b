import type { RateChange } from '@/domain/rates';
import {
  changeCurrency,
  changeDefaultRate,
  changeSiteRate,
  getSiteRate,
} from '@/services/pay/rates';

import { type ServiceMutation, useLocalQuery, useServiceMutation } from './localData';

export function useSiteRate(siteId: string | null): number | null {
  return useLocalQuery(['siteRate', siteId], (context) => getSiteRate(context, siteId));
}

export function useChangeDefaultRate(): ServiceMutation<RateChange> {
  return useServiceMutation(changeDefaultRate);
}

export function useChangeSiteRate(): ServiceMutation<RateChange & { siteId: string }> {
  return useServiceMutation(changeSiteRate);
}

export function useChangeCurrency(): ServiceMutation<string> {
  return useServiceMutation(changeCurrency);
}
