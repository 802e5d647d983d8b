export function PayPeriodScreen(): null {
  return null;
}
