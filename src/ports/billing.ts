export interface Billing {
  getEntitlement(): Promise<{ pro: boolean }>;
}
