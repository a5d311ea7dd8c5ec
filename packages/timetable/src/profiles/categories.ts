/** What sort of train a name stands for. The tables are model-labelled. */
import { remember } from '../common/collections';
import { memoize } from '../common/memoize';
import type { MarketCode } from '../markets/market';
import type { TrainName } from '../schedule/schedule';
import { capture } from './naming';

/** The kinds of trains that have no brand. Screens translate these two. */
export const LONG_DISTANCE = 'long-distance';
export const REGIONAL = 'regional';

export interface TrainCategory {
  /** Short, for a badge: "IC", "S1", "TGV". Empty if the name has none. */
  readonly category: string;
  /** For filters: "IC", "S", "Acela", `LONG_DISTANCE` or `REGIONAL`. */
  readonly kind: string;
  /** False for regional and suburban trains. */
  readonly isMainLine: boolean;
}

/** A null category is the name itself. The kind defaults to the category. */
type Brand = readonly [name: RegExp, category: string | null, kind?: string];

interface Rules {
  /** Tried in order, before the name is read as a code such as "RE 7". */
  readonly brands?: readonly Brand[];
  /** The market's own main-line kinds. */
  readonly mainLine?: RegExp;
  /** The brand is in `fullName`, since `routeName` is a pair of towns. */
  readonly readsFullName?: boolean;
}

const MAIN_LINE = /^(IC[A-Z]?|EC[A-Z]?|EN|ES|EST|NJ|RJX?|TGV|THA|FLX)$/;

const INTERNATIONAL: readonly Brand[] = [
  [/^Inter[cC]it(y|és)|^INTERCIT/, 'IC'],
  [/^Euro[cC]ity/, 'EC'],
  [/^Eurostar/i, 'EST'],
  [/^European Sleeper/i, 'ES'],
  [/^Nightjet/i, 'NJ'],
  [/^Thalys/i, 'THA'],
];

const PLAIN: Rules = {};

const RULES: Readonly<Record<MarketCode, Rules>> = {
  US: {
    brands: [
      [/^Acela/, 'Acela'],
      [
        /Auto Train|California Zephyr|Capitol Limited|Cardinal|City of New Orleans|Coast Starlight|Crescent|Empire Builder|Floridian|Lake Shore|Palmetto|Silver (Meteor|Star)|Southwest Chief|Sunset Limited|Texas Eagle/,
        '',
        LONG_DISTANCE,
      ],
    ],
    mainLine: /^Acela$/,
  },
  PL: { mainLine: /^(EIC|EIP|TLK|LEO)$/ },
  BE: { brands: [[/NMBS|SNCB/, '', REGIONAL]] },
  DE: { mainLine: /^(D|WB)$/ },
  NL: {
    brands: [
      [/^Sprinter/, 'SPR', 'Sprinter'],
      [/^Stoptrein/, 'ST', 'Stoptrein'],
      [/^Sneltrein/, 'SNT', 'Sneltrein'],
    ],
  },
  FR: {
    brands: [
      [/^Lyria/, 'Lyria'],
      [/^Tram ?Train/i, 'TT', 'Tram-train'],
      [/^SNCF/, '', REGIONAL],
    ],
    mainLine: /^(OUIGO|Lyria)$/,
    readsFullName: true,
  },
  ES: {
    brands: [
      [/^REG\.? ?EXP/i, 'RE'],
      [/^(REGIONAL|RODALIES)/i, 'R'],
      [/^EUROMED/i, 'EM', 'EUROMED'],
      [/^(TORRE ORO|TRENHOTEL)/i, '', LONG_DISTANCE],
      [/^(RIAS|PAZOS|R MOLINOS)/, '', REGIONAL],
    ],
    mainLine: /^(AVE|AVLO|ALVIA|AVANT|EUROMED|TALGO)$/,
  },
  FI: {
    // Helsinki's commuter lines have a letter each; S and H are not among them.
    brands: [[/^[A-GI-RT-Z]$/, null, REGIONAL]],
    mainLine: /^(S|PYO)$/,
  },
  CA: {
    brands: [
      [/Canadian|Ocean|Skeena|Hudson Bay/, 'VIA', LONG_DISTANCE],
      [/^/, 'VIA', REGIONAL],
    ],
    readsFullName: true,
  },
  GB: {
    brands: [
      [
        /Avanti|Caledonian|Cross ?Country|Grand Central|Hull Trains|LNER|London North Eastern|Lumo|Trans ?Pennine|Great Western|GWR|East Midlands/i,
        '',
        LONG_DISTANCE,
      ],
      [/^(?!Eurostar)/, '', REGIONAL],
    ],
  },
  CH: { mainLine: /^(IR|PE)$/ },
  NO: {
    brands: [[/^(Bergens|Dovre|Nordlands|Sørlands)banen/, '', LONG_DISTANCE]],
    mainLine: /^F$/,
  },
  AT: { mainLine: /^(D|IR|WB)$/ },
  IT: { brands: [[/^Italo/i, 'Italo']], mainLine: /^(F[RAB]|Italo|EXP)$/ },
  HR: { brands: [[/^/, '', REGIONAL]] },
  IE: { readsFullName: true },
  PT: { brands: [[/^Linha /, 'U']], mainLine: /^AP$/ },
  SE: {
    brands: [[/^(Snälltåget|MTR|Flix)/i, '', LONG_DISTANCE]],
    mainLine: /^(SJ|VR)$/,
  },
  AU: { brands: [[/XPT|Xplorer|Overland|Spirit of/i, '', LONG_DISTANCE]] },
};

/** Letters that stand alone, and perhaps a line's number: "TGV", "S 1", "C4a". */
const CODE =
  /^([A-ZÀ-ÞŁŚŽ]{1,5}|[A-Z][a-z])(?:[ -]?(\d{1,3}[A-Za-z]?))?(?:$|[ /-])/;

function readBrand(name: string, rules: Rules): [string, string] {
  for (const [pattern, label, kind] of [
    ...(rules.brands ?? []),
    ...INTERNATIONAL,
  ]) {
    if (pattern.test(name)) return [label ?? name, kind ?? label ?? name];
  }
  const [, letters, line = ''] = CODE.exec(name) ?? [];
  const isWord = /^[A-Z][a-z] \D/.test(name);
  return letters && !isWord ? [letters + line, letters] : ['', REGIONAL];
}

function categorise(name: string, rules: Rules): TrainCategory {
  const [category, kind] = readBrand(name, rules);
  const isMainLine =
    kind === LONG_DISTANCE ||
    MAIN_LINE.test(kind) ||
    (rules.mainLine?.test(kind) ?? false);
  // Travellers know a local train by its line, but not a main-line one.
  return {
    category: isMainLine ? capture(category, /^(\D*)/) : category,
    kind,
    isMainLine,
  };
}

const knownBy = memoize((_rules: Rules) => new Map<string, TrainCategory>());

/** Otherwise all the trains of one route name have one category. */
export const readsFullName = (market: MarketCode | undefined): boolean =>
  !!market && !!RULES[market].readsFullName;

export function categoryOf(
  { routeName, fullName, number }: TrainName,
  market: MarketCode | undefined
): TrainCategory {
  const rules = market ? RULES[market] : PLAIN;
  const name = rules.readsFullName ? fullName.replace(number, '') : routeName;
  return remember(knownBy(rules), name, () => categorise(name, rules));
}

/**
 * Germany's feed has lines in place of train numbers, and ICE 10 is another train
 * than those of line 10. Ids and searches keep the name as published.
 */
export function displayNameOf(
  name: TrainName,
  market: MarketCode | undefined
): string {
  if (market !== 'DE' || name.number) return name.fullName;
  return name.fullName.replace(
    /^([A-Z]+) ?(\d+[a-zA-Z]?)$/,
    categoryOf(name, market).isMainLine ? '$1 (Linie $2)' : '$1$2'
  );
}
