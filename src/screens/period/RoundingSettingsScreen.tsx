export function RoundingSettingsScreen(): null {
  return null;
}
