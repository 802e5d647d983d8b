/** Identifies a client. The name is typed once per site, so letter case and spacing are ignored. */
export function getClientKey(clientName: string): string {
  return clientName.normalize().trim().replace(/\s+/g, ' ').toLowerCase();
}
