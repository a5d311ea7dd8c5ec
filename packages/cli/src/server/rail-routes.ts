import { basename, dirname } from 'node:path';

import type { SurveyedIndex } from '@train-timetable-map/feeds';
import type { FastifyInstance } from 'fastify';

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
