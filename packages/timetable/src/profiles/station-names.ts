/** Names as on the platform, where a feed's own name for a station is another. */
import type { PublishedStation, StationNames } from './profile';

/**
 * NMBS/SNCB names all stations in French, and gives the local name as the
 * English one. It cuts bilingual names short: "Bru.-Noord / Brux.-Nord".
 */
export function labelBelgianStation({
  name: published,
  translations,
}: PublishedStation): StationNames {
  const nameIn = (wanted: string): string =>
    translations.find(({ language }) => language === wanted)?.text || published;
  const [local, dutch, french] = [nameIn('en'), nameIn('nl'), nameIn('fr')];
  const isBilingual = local.includes('/') && dutch !== french;
  return {
    name: isBilingual ? `${dutch} / ${french}` : local,
    code: '',
    aliases: [published],
  };
}

const NO_TOWN =
  /^((Haupt|Nord|Ost|Süd|West)?bahnhof|Hbf|Bh?f|Gleis|Bahnsteig|ZOB)\b|^\d|^$/i;
const BUS_STOP = /Busbahnhof|\bZOB\b/;

/** "Frankfurt (Main) Hbf" from "Frankfurt(Main)Hbf Gl.1-4". */
const tidyGerman = (name: string): string =>
  name
    .replace(/^(S\+U|S|U) | ?\(S\)$| Gl(\.|eis) ?\d.*$/g, '')
    .replace(/^([^,]+), (?=\1)/, '')
    .replace(/([^ ])\(/g, '$1 (')
    .replace(/\)(?=[^ ,-])/g, ') ');

/**
 * A German station has the local transport authority's name, which may leave out
 * the town: "Hauptbahnhof (oben)". Its platforms mostly have the railway's.
 */
export function labelGermanStation({
  name: published,
  stopNames,
}: PublishedStation): StationNames {
  const own = tidyGerman(published);
  const lacksTown = (name: string): boolean =>
    NO_TOWN.test(name) ||
    (own !== name && own.endsWith(name) && !/^[A-Z]+[ -]/.test(own));
  const [railways] = stopNames
    .map(tidyGerman)
    .filter((name) => !lacksTown(name) && !BUS_STOP.test(name))
    .sort((a, b) => a.length - b.length);
  return {
    name: railways ?? own,
    code: '',
    aliases: [published, ...stopNames.filter((name) => !NO_TOWN.test(name))],
  };
}
