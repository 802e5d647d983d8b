export function SubmissionDetailScreen(): null {
  return null;
}
