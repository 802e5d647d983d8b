// Runs the server's Python with the given arguments, from the server's directory.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const serverDirectory = path.resolve(__dirname, '../server');
const interpreter = process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python';
const pythonPath = path.join(serverDirectory, '.venv', interpreter);

if (!existsSync(pythonPath)) {
  console.error(
    'The server cannot run because server/.venv does not exist. Create it with:\n' +
      '  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock',
  );
  process.exit(1);
}

const { status } = spawnSync(pythonPath, process.argv.slice(2), {
  cwd: serverDirectory,
  stdio: 'inherit',
});
process.exit(status ?? 1);
