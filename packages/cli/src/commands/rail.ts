import { prepareRail } from '../rail/prepare-rail';
import { SURVEYED_REGIONS } from '../rail/rail-sources';
import { openRailStore } from '../rail/rail-store';
import { printJson, printLine, remark } from '../terminal';

export interface RailOptions {
  readonly refresh?: boolean;
  readonly json?: boolean;
}

/** Lines that cannot be had are no failure: the bundled ones serve. */
export async function rail({ refresh, json }: RailOptions): Promise<void> {
  const log = json ? remark : printLine;
  const found = await prepareRail(
    openRailStore(),
    SURVEYED_REGIONS,
    log,
    refresh
  );
  if (json)
    printJson([...found].map(([region, lines]) => ({ region, ...lines })));
}
