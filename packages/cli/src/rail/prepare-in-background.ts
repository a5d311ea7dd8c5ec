import { spawn } from 'node:child_process';
import { constants, setPriority } from 'node:os';

import { onExit } from 'signal-exit';

import { inPackage } from '../package-root';

/**
 * Runs the `rail` command beside the server, at low priority, so that packing
 * holds up no request. Resolves when it has ended, however it did.
 */
export function prepareRailInBackground(): Promise<void> {
  const child = spawn(
    process.execPath,
    [inPackage('bin', 'train-timetable-map.js'), 'rail'],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
    }
  );
  onExit(() => void child.kill());
  try {
    if (child.pid)
      setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  } catch {
    // Refused where the server's own priority is lower still.
  }
  return new Promise((resolve) => {
    child.on('error', () => resolve()).on('exit', () => resolve());
  });
}
