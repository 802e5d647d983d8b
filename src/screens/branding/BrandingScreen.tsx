export function BrandingScreen(): null {
  return null;
}
