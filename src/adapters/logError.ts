/** Writes to the device log. The app sends no diagnostics anywhere. */
export function logError(message: string, error: unknown): void {
  console.error(message, error);
}
