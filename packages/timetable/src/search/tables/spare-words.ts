/** Words that people add to a name, as `wordsOf` spells them. Model-labelled. */
const listOf = (...lines: string[]): readonly string[] =>
  lines.join(' ').split(' ');

const OPERATORS =
  'amtrak amtrack via sncb nmbs db ns sncf renfe vr sbb cff ffs vy obb oebb trenitalia hz hzpp cp sj pkp';
const TRAIN =
  'train trains rail railway railroad zug tren treno trein tog pociag comboio juna tag vlak';
const ARTICLES = 'the of de du di da do del des d la le el les los am an im';

export const STATION_WORDS = listOf(
  OPERATORS,
  TRAIN,
  ARTICLES,
  'near nearest closest in',
  'station stn sta depot terminal stop bahnhof bahnhst bf bhf gare estacion estacio estacao',
  'stazione stasjon stacja dworzec asema rautatieasema kolodvor treinstation'
);

/** In a name, these mark a city's main station. */
export const MAIN_WORDS = listOf(
  'main union penn downtown central centraal centrale centralna centralny centralstation',
  'sentralstasjon hbf hb hauptbahnhof glowny glowna glavni paarautatieasema cs c s'
);

export const TRAIN_WORDS = listOf(
  OPERATORS,
  TRAIN,
  'the number no nr n num nummer numero numer route line service express linie ligne linea lijn linha linia linje'
);

/** Before the first place of a route, and between its two places. */
export const FROM_WORDS = listOf(
  'from between von de desde da van fra från z ze od'
);
export const TO_WORDS = listOf(
  'to nach bis a à vers hasta per naar til till do para até'
);
