/** Writes OpenStreetMap PBF files. */

import { deflateSync } from 'node:zlib';

import { PbfWriter } from 'pbf';

import { degrees, path } from './track-fixtures';

export interface OsmNode {
  id: number;
  lat: number;
  lon: number;
}
export interface OsmWay {
  refs: number[];
  tags: Record<string, string>;
}

const deltas = (values: number[]) =>
  values.map((value, i) => value - (values[i - 1] ?? 0));

function message(write: (pbf: PbfWriter) => void) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function fileBlock(type: string, data: Uint8Array, isRaw = false) {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, data.length);
    pbf.writeBytesField(isRaw ? 1 : 3, isRaw ? data : deflateSync(data));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.of(0, 0, 0, header.length), header, blob]);
}

export const OSM_HEADER = fileBlock(
  'OSMHeader',
  message((pbf) => pbf.writeStringField(4, 'DenseNodes'))
);

export function osmBlock(nodes: OsmNode[], ways: OsmWay[], isRaw = false) {
  const strings = [
    ...new Set([
      '',
      ...ways.flatMap(({ tags }) => Object.entries(tags).flat()),
    ]),
  ];
  const indexes = (texts: string[]) =>
    texts.map((text) => strings.indexOf(text));
  const dense = message((pbf) => {
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(
      8,
      deltas(nodes.map(({ lat }) => Math.round(lat * 1e7)))
    );
    pbf.writePackedSVarint(
      9,
      deltas(nodes.map(({ lon }) => Math.round(lon * 1e7)))
    );
  });
  const wayOf = ({ refs, tags }: OsmWay, index: number) =>
    message((pbf) => {
      pbf.writeVarintField(1, index + 1);
      pbf.writePackedVarint(2, indexes(Object.keys(tags)));
      pbf.writePackedVarint(3, indexes(Object.values(tags)));
      pbf.writePackedSVarint(8, deltas(refs));
    });
  const repeated = (field: number, items: Uint8Array[]) =>
    message((pbf) => items.forEach((item) => pbf.writeBytesField(field, item)));
  const block = Buffer.concat([
    repeated(1, [
      repeated(
        1,
        strings.map((text) => Buffer.from(text))
      ),
    ]),
    repeated(2, [repeated(2, [dense]), repeated(3, ways.map(wayOf))]),
  ]);
  return fileBlock('OSMData', block, isRaw);
}

/** Ways in kilometres, as '0,0 10,0 | maxspeed=300'. They are rail by default. */
export function osmOf(sketches: string[], isRaw = false) {
  const nodes = new Map<string, OsmNode>();
  const ways = sketches.map((sketch) => {
    const [line, tags = 'railway=rail'] = sketch.split(' | ');
    const refs = path(line!).map(([x, y]) => {
      const key = `${x},${y}`;
      // Ids past 32 bits, in falling order.
      const id = 2 ** 34 - nodes.size;
      if (!nodes.has(key))
        nodes.set(key, { id, lat: degrees(y), lon: degrees(x) });
      return nodes.get(key)!.id;
    });
    const pairs = tags.split(' ').map((tag) => tag.split('='));
    return { refs, tags: { railway: 'rail', ...Object.fromEntries(pairs) } };
  });
  // A point that is no number stands for a node outside the extract.
  const present = [...nodes.values()].filter(({ lon }) => !Number.isNaN(lon));
  return Buffer.concat([
    OSM_HEADER,
    osmBlock(present, [], isRaw),
    osmBlock([], ways, isRaw),
  ]);
}
