export function PayPeriodSettingsScreen(): null {
  return null;
}
