export function ReviewQueueScreen(): null {
  return null;
}
