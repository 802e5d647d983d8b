export function FakeSiteMap(): null {
  return null;
}
