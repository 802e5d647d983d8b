export function JoinOrganizationScreen(): null {
  return null;
}
