import { FeedError, joinArrays } from '@train-timetable-map/timetable';

/** A zip's closing record has 22 bytes and a comment of up to 65,535. */
const CLOSING_BYTES = 22;
const TAIL_BYTES = CLOSING_BYTES + 65_535;

export interface ZipEnds {
  readonly see: (piece: Uint8Array) => void;
  readonly finish: () => void;
}

/**
 * Refuses a stream that does not start and end as a zip does, so that an error
 * page or half a file counts as a failed address and the next one is tried.
 */
export function watchZipEnds(isStartChecked: boolean): ZipEnds {
  const tail: Uint8Array[] = [];
  let tailSize = 0;
  let isZip = isStartChecked;
  const refuse = (): never => {
    throw new FeedError('notZip', 'The server sent something else than a zip');
  };
  return {
    see(piece) {
      tail.push(piece);
      tailSize += piece.length;
      if (!isZip && tailSize >= 2) {
        const start = joinArrays(Uint8Array, tail);
        isZip = (start[0] === 0x50 && start[1] === 0x4b) || refuse();
      }
      while (tailSize - tail[0]!.length >= TAIL_BYTES) {
        tailSize -= tail.shift()!.length;
      }
    },
    finish() {
      if (!isZip) refuse();
      const end = new DataView(joinArrays(Uint8Array, tail).buffer);
      for (let at = end.byteLength - CLOSING_BYTES; at >= 0; at--) {
        if (end.getUint32(at, true) === 0x06054b50) return;
      }
      throw new FeedError('cutOff', 'The end of the zip is missing');
    },
  };
}
