import { eachPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import type { TextPool } from '../common/pools';
import type { ScheduleStation } from '../schedule/schedule';
import type { TransferEnd, TransferRule } from '../schedule/transfer-rule';
import type { Part } from './format';
import type { Timetable } from './timetable';

const IDS_PER_END = 3;

export async function packTransferRules(
  stations: readonly ScheduleStation[],
  texts: TextPool,
  pacer: Pacer
): Promise<Part<'stationTransfers' | `transfer${string}`>> {
  const stationTransfers = new Uint32Array(stations.length + 1);
  const transferIds: number[] = [];
  const transferSeconds: number[] = [];
  await eachPaced(stations, pacer, ({ transferRules = [] }, station) => {
    for (const { from, to, seconds } of transferRules) {
      for (const { stopId, routeId, tripId } of [from, to]) {
        transferIds.push(
          texts.add(stopId),
          texts.add(routeId),
          texts.add(tripId)
        );
      }
      transferSeconds.push(seconds);
    }
    stationTransfers[station + 1] = transferSeconds.length;
  });
  return { stationTransfers, transferIds, transferSeconds };
}

export function transferRulesAt(
  timetable: Timetable,
  station: number
): TransferRule[] {
  const { stationTransfers, transferIds, transferSeconds } = timetable.columns;
  const idAt = (end: number, field: number): string =>
    timetable.text(transferIds[end * IDS_PER_END + field]!);
  const endAt = (end: number): TransferEnd => ({
    stopId: idAt(end, 0),
    routeId: idAt(end, 1),
    tripId: idAt(end, 2),
  });
  const rules: TransferRule[] = [];
  const end = stationTransfers[station + 1]!;
  for (let i = stationTransfers[station]!; i < end; i++) {
    const seconds = transferSeconds[i]!;
    rules.push({ from: endAt(i * 2), to: endAt(i * 2 + 1), seconds });
  }
  return rules;
}
