export function OvertimeRulesScreen(): null {
  return null;
}
