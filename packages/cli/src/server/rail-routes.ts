import { spawn } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { basename, dirname } from 'node:path';

import type { SurveyedIndex } from '@train-timetable-map/feeds';
import type { FastifyInstance } from 'fastify';
import { onExit } from 'signal-exit';

import { inPackage } from '../package-root';
import { SURVEYED_REGIONS } from '../rail/rail-sources';
import type { RailStore } from '../rail/rail-store';

/** Serves `/rail/index.json`, and the packed lines that it lists. */
export function addRailRoutes(
  server: FastifyInstance,
  store: RailStore,
  isPending: () => boolean
): void {
  server.get('/rail/index.json', async () => {
    // Asked first, so that lines which arrive meanwhile are not missed.
    const index: SurveyedIndex = { isPending: isPending(), regions: {} };
    for (const region of SURVEYED_REGIONS) {
      const lines = await store.find(region);
      if (lines) index.regions[region] = { id: lines.id, source: lines.source };
    }
    return index;
  });
  for (const region of SURVEYED_REGIONS) {
    server.get(`/rail/${region}.bin`, async (_, reply) => {
      const lines = await store.find(region);
      return lines
        ? reply.sendFile(basename(lines.path), dirname(lines.path))
        : reply.code(404).send('This region has no surveyed lines.');
    });
  }
}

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
