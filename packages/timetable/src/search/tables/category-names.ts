import type { MarketCode } from '../../markets/market';

type Names = Readonly<Record<string, string>>;

/** What each `TrainCategory.kind` stands for. Model-labelled. */
const EVERYWHERE: Names = {
  IC: 'InterCity Intercités Intercidades',
  ICE: 'Intercity-Express',
  EC: 'EuroCity',
  ECE: 'EuroCity-Express',
  EN: 'EuroNight',
  ES: 'European Sleeper',
  EST: 'Eurostar',
  NJ: 'Nightjet',
  RJ: 'Railjet',
  RJX: 'Railjet Xpress Express',
  TGV: 'Train à grande vitesse',
  THA: 'Thalys',
  FLX: 'FlixTrain',
  WB: 'Westbahn',
  IR: 'InterRegio InterRegional Inter-Regional',
  IRE: 'Interregio-Express',
  R: 'Regional Regionale Regionalzug Regiontog',
  RB: 'Regionalbahn',
  RE: 'Regional-Express Regionalexpress RegioExpress Regionekspress',
  REX: 'Regional-Express Regionalexpress',
  S: 'S-Bahn Suburban',
  D: 'Schnellzug',
};

const BY_MARKET: Partial<Record<MarketCode, Names>> = {
  AT: { CJX: 'Cityjet Xpress Express', CAT: 'City Airport Train' },
  BE: {
    L: 'Local Lokale Stoptrein Omnibus',
    P: 'Peak Piekuurtrein Heure de pointe',
    ICT: 'Tourist Toeristentrein Touristique',
  },
  CH: { PE: 'Panorama Express' },
  ES: { AVE: 'Alta Velocidad Española', MD: 'Media Distancia', C: 'Cercanías' },
  FI: { S: 'Pendolino', PYO: 'Yöjuna', H: 'Taajamajuna' },
  FR: { TER: 'Transport express régional' },
  IT: {
    FR: 'Frecciarossa',
    FA: 'Frecciargento',
    FB: 'Frecciabianca',
    ICN: 'Intercity Notte',
    REG: 'Regionale',
    RV: 'Regionale Veloce',
  },
  NL: { ICD: 'Intercity direct' },
  NO: { L: 'Lokaltog', F: 'Fjerntog', FLY: 'Flytoget' },
  PL: {
    EIP: 'Express InterCity Premium Pendolino',
    EIC: 'Express InterCity',
    TLK: 'Twoje Linie Kolejowe',
    KM: 'Koleje Mazowieckie',
    SKM: 'Szybka Kolej Miejska',
  },
  PT: { AP: 'Alfa Pendular', U: 'Urbanos' },
};

export const categoryNames = (kind: string, market?: MarketCode): string =>
  (market && BY_MARKET[market]?.[kind]) ?? EVERYWHERE[kind] ?? '';
