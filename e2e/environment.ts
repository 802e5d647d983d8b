import { existsSync } from 'node:fs';
import path from 'node:path';

export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8091);
export const SERVER_PORT = Number(process.env.SERVER_PORT ?? 8090);
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;

const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}
