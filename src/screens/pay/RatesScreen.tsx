export function RatesScreen(): null {
  return null;
}
