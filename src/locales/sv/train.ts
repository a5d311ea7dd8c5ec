import type { Messages } from '../messages';

export const train: Messages['train'] = {
  title: 'Tåginformation',
  journey: '{from} till {to}',
  showOnMap: 'Visa på karta',
  view3d: '3D-vy',
  platform: 'Spår {platform}',
  time: {
    about: 'ca {time}',
    insteadOf: '{time} i stället för {planned}',
    onDay: '{weekday} {time}',
    late: '+{minutes} min',
    early: '−{minutes} min',
    spokenLate: '{duration} försenat',
    spokenEarly: '{duration} för tidigt',
    onTime: 'I tid',
    cancelled: 'Inställt',
    skipped: 'Stannar inte',
    beforeChange: 'Före tidsomställningen',
    afterChange: 'Efter tidsomställningen',
    in: 'om {duration}',
    now: 'nu',
  },
  progress: {
    scheduled: {
      before: 'Planerad avgång från {station}',
      at: 'Enligt tidtabell i {station}',
      between: 'Enligt tidtabell mellan {from} och {to}',
      after: 'Enligt tidtabell framme i {station}',
    },
    live: {
      before: 'Beräknad avgång från {station}',
      at: 'I {station}',
      between: 'Mellan {from} och {to}',
      after: 'Framme i {station}',
    },
    cancelled: 'Tåget är inställt',
    arrives: 'Ankomst {time}',
    leaves: 'Avgång {time}',
    dayAndTime: '{day}, {time}',
    travelled: '{distance} km körda',
    left: '{distance} km kvar',
    noLiveData: 'Inga realtidsdata för det här tåget',
  },
  stops: {
    heading: { one: '{count} uppehåll', other: '{count} uppehåll' },
    localTimes: 'Lokala tider ({zones})',
    showEarlier: {
      one: 'Visa {count} tidigare uppehåll',
      other: 'Visa {count} tidigare uppehåll',
    },
    first: 'Första station',
    next: 'Nästa station',
    current: 'Aktuell station',
    arrives: 'ankommer {time}',
    departs: 'avgår {time}',
    waits: 'Stannar i {duration}',
    setDownOnly: 'Endast avstigning',
    pickUpOnly: 'Endast påstigning',
    estimated: 'Uppskattad tid',
    zoneForward: 'Klockan ställs fram {duration} till {zone}',
    zoneBack: 'Klockan ställs tillbaka {duration} till {zone}',
    onRequest: 'Behovsuppehåll',
  },
  days: {
    previous: 'Föregående tur, {date}',
    next: 'Nästa tur, {date}',
    daily: 'Går dagligen',
    mostDays: 'Går de flesta dagar',
    weekly: 'Går {days}',
    mostWeeks: 'Går oftast {days}',
    range: '{first}–{last}',
    irregular: 'Går endast vissa datum',
  },
  related: {
    coupled: '{train} till {station}',
    coupledNote: 'Går ihopkopplat från {from} till {to}',
    onward: 'Fortsätter som {train}',
    onwardNote: 'Sitt kvar i {from} för resa till {to}',
    inward: 'Ankommer som {train}',
    inwardNote: 'Från {from} till {to}',
  },
  corrected: {
    arizonaZone:
      'Uppehåll i Arizona visas i Arizonatid; tågbolagets fil anger en annan tidszon.',
    arizonaHour:
      'Tiderna i Arizona är rättade: tågbolagets fil anger dem en timme för sent.',
    serviceDay:
      'Datumet är rättat: tågbolagets fil anger tåget en dag för tidigt.',
    gulfZone:
      'Uppehåll vid Gulfkusten visas i Central Time; operatörens fil anger Eastern Time.',
    gulfHour:
      'Tiderna vid Gulfkusten är rättade: operatörens fil har dem en timme för tidigt.',
    clockChange: 'Tiderna är rättade för natten då klockan ställs om.',
    stopPosition:
      'Läget för ett uppehåll är uppskattat: operatörens fil lägger det långt från linjen.',
  },
  miniMap: {
    label: 'Karta över spåret från {from} till {to}',
    approximate: 'Streckat där spårets sträckning är okänd',
  },
  unknown: {
    title: 'Tåget hittades inte',
    message:
      'Tidtabellen har inget tåg ”{id}”. Det kan ha bytt nummer eller slutat gå.',
  },
  otherDay: {
    title: 'Ingen tur det här datumet',
    message: '{train} finns inte i tidtabellen {date}.',
    badDate: 'Länken till {train} saknar giltigt datum.',
    open: 'Öppna turen {date}',
  },
  unknownMarket: {
    title: 'Landet hittades inte',
    message: 'Länken gäller ”{code}”, som appen saknar tidtabell för.',
  },
};
