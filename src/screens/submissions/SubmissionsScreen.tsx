export function SubmissionsScreen(): null {
  return null;
}
