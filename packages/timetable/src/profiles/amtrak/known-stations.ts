/**
 * By station code: the label, then other names for search. Only stations whose
 * name in the feed is shared with a neighbour, hides the city or is misspelt,
 * and those too near a state line for the outlines.
 */
export const KNOWN_STATIONS: ReadonlyMap<string, readonly string[]> = new Map(
  Object.entries({
    ABQ: ['Albuquerque, NM'],
    ACD: ['Arcadia Valley, MO'],
    BBK: ['Burbank Downtown, CA'],
    BBY: ['Boston Back Bay, MA'],
    BFX: ['Buffalo Exchange Street, NY'],
    BNG: ['Bingen-White Salmon, WA'],
    BON: ['Boston North Station, MA'],
    BOS: ['Boston South Station, MA'],
    BUF: ['Buffalo-Depew, NY'],
    BUR: ['Burbank Airport, CA', 'Hollywood Burbank Airport'],
    BWI: ['BWI Airport, MD', 'Baltimore Washington Airport'],
    DLD: ['DeLand, FL'],
    EWR: ['Newark Liberty Airport, NJ'],
    GRR: ['Grand Rapids, MI'],
    HFY: ['Harpers Ferry, WV'],
    LAK: ['Lakeland (points north), FL'],
    LKL: ['Lakeland (points south), FL'],
    MET: ['Metropark (Iselin), NJ'],
    MKA: ['Milwaukee Airport, WI'],
    MKE: ['Milwaukee Downtown, WI', 'Milwaukee Intermodal Station'],
    NFL: ['Niagara Falls, NY'],
    NHV: ['New Haven Union Station, CT'],
    NWK: ['Newark Penn Station, NJ'],
    NYP: ['New York Penn Station, NY', 'New York City', 'NYC'],
    OKJ: ['Oakland Jack London Square, CA'],
    PHL: ['Philadelphia 30th Street, PA'],
    RTE: ['Route 128 (Westwood), MA'],
    SAN: ['San Diego Santa Fe Depot, CA'],
    SCA: ['St. Catharines, ON'],
    SCC: ['Santa Clara University, CA'],
    SKN: ['Stockton San Joaquin Street, CA'],
    SKT: ['Stockton Downtown, CA'],
    STS: ['New Haven State Street, CT'],
    TXA: ['Texarkana, AR'],
  })
);
