const DEFAULT_SERVER_PORT = 8000;

/** Returns the address of the dev server, which runs on the same machine as the bundler. */
export function getDevServerUrl(hostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEFAULT_SERVER_PORT}`;
}
