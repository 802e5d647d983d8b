export function PermissionExplainerScreen(): null {
  return null;
}
