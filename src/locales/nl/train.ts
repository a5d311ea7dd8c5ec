import type { Messages } from '../messages';

export const train: Messages['train'] = {
  title: 'Treindetails',
  journey: '{from} naar {to}',
  showOnMap: 'Toon op kaart',
  view3d: '3D-weergave',
  platform: 'Spoor {platform}',
  time: {
    about: 'ca. {time}',
    insteadOf: '{time} in plaats van {planned}',
    onDay: '{time} op {weekday}',
    late: '+{minutes} min',
    early: '−{minutes} min',
    spokenLate: '{duration} vertraging',
    spokenEarly: '{duration} te vroeg',
    onTime: 'Op tijd',
    cancelled: 'Rijdt niet',
    skipped: 'Stopt niet',
    beforeChange: 'Voor het verzetten van de klok',
    afterChange: 'Na het verzetten van de klok',
    in: 'over {duration}',
    now: 'nu',
  },
  progress: {
    scheduled: {
      before: 'Gepland vertrek uit {station}',
      at: 'Volgens planning in {station}',
      between: 'Volgens planning tussen {from} en {to}',
      after: 'Volgens planning aangekomen in {station}',
    },
    live: {
      before: 'Verwacht vertrek uit {station}',
      at: 'In {station}',
      between: 'Tussen {from} en {to}',
      after: 'Aangekomen in {station}',
    },
    cancelled: 'Deze trein rijdt niet',
    arrives: 'Aankomst {time}',
    leaves: 'Vertrek {time}',
    dayAndTime: '{day}, {time}',
    travelled: '{distance} km afgelegd',
    left: 'nog {distance} km',
    noLiveData: 'Geen livegegevens voor deze trein',
  },
  stops: {
    heading: { one: '{count} stop', other: '{count} stops' },
    localTimes: 'Lokale tijden ({zones})',
    showEarlier: {
      one: 'Toon {count} eerdere stop',
      other: 'Toon {count} eerdere stops',
    },
    first: 'Beginstation',
    next: 'Volgend station',
    current: 'Huidig station',
    arrives: 'aankomst {time}',
    departs: 'vertrek {time}',
    waits: 'Stopt {duration}',
    setDownOnly: 'Alleen uitstappen',
    pickUpOnly: 'Alleen instappen',
    estimated: 'Geschatte tijd',
    zoneForward: 'De klok gaat {duration} vooruit naar {zone}',
    zoneBack: 'De klok gaat {duration} terug naar {zone}',
    onRequest: 'Stopt op verzoek',
  },
  days: {
    previous: 'Vorige rit, {date}',
    next: 'Volgende rit, {date}',
    daily: 'Rijdt dagelijks',
    mostDays: 'Rijdt op de meeste dagen',
    weekly: 'Rijdt {days}',
    mostWeeks: 'Rijdt meestal {days}',
    range: '{first}–{last}',
    irregular: 'Rijdt alleen op bepaalde dagen',
  },
  related: {
    coupled: '{train} naar {station}',
    coupledNote: 'Rijdt gekoppeld van {from} tot {to}',
    onward: 'Rijdt verder als {train}',
    onwardNote: 'Blijf in {from} zitten voor {to}',
    inward: 'Komt aan als {train}',
    inwardNote: 'Van {from} naar {to}',
  },
  corrected: {
    arizonaZone:
      'Stops in Arizona staan in de tijd van Arizona; het bestand van de vervoerder noemt een andere tijdzone.',
    arizonaHour:
      'Tijden in Arizona zijn gecorrigeerd: in het bestand van de vervoerder staan ze een uur te laat.',
    serviceDay:
      'De datum is gecorrigeerd: in het bestand van de vervoerder staat deze trein een dag te vroeg.',
    gulfZone:
      'Haltes aan de Golfkust staan in Central Time; het bestand van de vervoerder noemt Eastern Time.',
    gulfHour:
      'Tijden aan de Golfkust zijn gecorrigeerd: in het bestand van de vervoerder staan ze een uur te vroeg.',
    clockChange:
      'De tijden zijn gecorrigeerd voor de nacht waarin de klok wordt verzet.',
    stopPosition:
      'De plaats van een halte is geschat: in het bestand van de vervoerder ligt ze ver van de lijn.',
  },
  miniMap: {
    label: 'Kaart van het spoor van {from} naar {to}',
    approximate: 'Gestippeld waar het spoor onbekend is',
  },
  unknown: {
    title: 'Trein niet gevonden',
    message:
      'De dienstregeling heeft geen trein ‘{id}’. Misschien is het nummer gewijzigd of rijdt hij niet meer.',
  },
  otherDay: {
    title: 'Geen rit op deze datum',
    message: '{train} staat op {date} niet in de dienstregeling.',
    badDate: 'De link naar {train} heeft geen geldige datum.',
    open: 'Open de rit van {date}',
  },
  unknownMarket: {
    title: 'Land niet gevonden',
    message:
      'Deze link is voor ‘{code}’, waarvoor de app geen dienstregeling heeft.',
  },
};
