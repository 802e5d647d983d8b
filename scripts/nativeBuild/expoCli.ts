import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

interface CommandOptions {
  cwd?: string;
  env?: Record<string, string>;
}

/** Returns the script's stdout. On failure it throws an error that contains its stderr. */
function runScript(script: string, args: string[], options: CommandOptions = {}): string {
  return execFileSync(process.execPath, [require.resolve(script), ...args], {
    cwd: options.cwd ?? ROOT_DIRECTORY,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function runExpo(args: string[], options?: CommandOptions): string {
  return runScript('expo/bin/cli', args, options);
}

export function runAutolinking<Result>(
  command: 'resolve' | 'react-native-config',
  platform: 'apple' | 'android',
): Result {
  return JSON.parse(runScript('expo/bin/autolinking', [command, '--platform', platform, '--json']));
}
