import type { Messages } from '../messages';

export const train: Messages['train'] = {
  title: 'Detalles del tren',
  journey: 'De {from} a {to}',
  showOnMap: 'Ver en el mapa',
  view3d: 'Vista 3D',
  platform: 'Vía {platform}',
  time: {
    about: 'aprox. {time}',
    insteadOf: '{time} en lugar de {planned}',
    onDay: '{time} del {weekday}',
    late: '+{minutes} min',
    early: '−{minutes} min',
    spokenLate: '{duration} de retraso',
    spokenEarly: '{duration} de adelanto',
    onTime: 'En hora',
    cancelled: 'Cancelado',
    skipped: 'Sin parada',
    beforeChange: 'Antes del cambio de hora',
    afterChange: 'Después del cambio de hora',
    in: 'en {duration}',
    now: 'ahora',
  },
  progress: {
    scheduled: {
      before: 'Salida programada de {station}',
      at: 'Según el horario, en {station}',
      between: 'Según el horario, entre {from} y {to}',
      after: 'Según el horario, ha llegado a {station}',
    },
    live: {
      before: 'Salida prevista de {station}',
      at: 'En {station}',
      between: 'Entre {from} y {to}',
      after: 'Ha llegado a {station}',
    },
    cancelled: 'Este tren está cancelado',
    arrives: 'Llegada {time}',
    leaves: 'Salida {time}',
    dayAndTime: '{day}, {time}',
    travelled: '{distance} km recorridos',
    left: 'Quedan {distance} km',
    noLiveData: 'Sin datos en tiempo real de este tren',
  },
  stops: {
    heading: { one: '{count} parada', other: '{count} paradas' },
    localTimes: 'Horas locales ({zones})',
    showEarlier: {
      one: 'Ver {count} parada anterior',
      other: 'Ver {count} paradas anteriores',
    },
    first: 'Primera parada',
    next: 'Próxima parada',
    current: 'Parada actual',
    arrives: 'llegada {time}',
    departs: 'salida {time}',
    waits: 'Parada de {duration}',
    setDownOnly: 'Solo bajada',
    pickUpOnly: 'Solo subida',
    estimated: 'Hora estimada',
    zoneForward: 'El reloj se adelanta {duration} a {zone}',
    zoneBack: 'El reloj se atrasa {duration} a {zone}',
    onRequest: 'Parada facultativa',
  },
  days: {
    previous: 'Viaje anterior, {date}',
    next: 'Viaje siguiente, {date}',
    daily: 'Circula a diario',
    mostDays: 'Circula casi todos los días',
    weekly: 'Circula {days}',
    mostWeeks: 'Suele circular {days}',
    range: '{first}–{last}',
    irregular: 'Solo circula en ciertas fechas',
  },
  related: {
    coupled: '{train} a {station}',
    coupledNote: 'Circulan acoplados de {from} a {to}',
    onward: 'Continúa como {train}',
    onwardNote: 'Sigue a bordo en {from} para ir a {to}',
    inward: 'Llega como {train}',
    inwardNote: 'De {from} a {to}',
  },
  corrected: {
    arizonaZone:
      'Las paradas de Arizona se muestran en hora de Arizona; el archivo del operador les asigna otra zona.',
    arizonaHour:
      'Las horas de Arizona están corregidas: el archivo del operador las indica una hora más tarde.',
    serviceDay:
      'La fecha está corregida: el archivo del operador indica este tren un día antes.',
    gulfZone:
      'Las paradas de la costa del Golfo se muestran en hora central; el archivo del operador les da la hora del este.',
    gulfHour:
      'Las horas de la costa del Golfo están corregidas: el archivo del operador las adelanta una hora.',
    clockChange: 'Las horas están corregidas para la noche del cambio de hora.',
    stopPosition:
      'La ubicación de una parada es estimada: el archivo del operador la sitúa lejos de la línea.',
  },
  miniMap: {
    label: 'Mapa del trazado de {from} a {to}',
    approximate: 'Línea discontinua donde se desconoce el trazado',
  },
  unknown: {
    title: 'Tren no encontrado',
    message:
      'El horario no incluye el tren «{id}». Puede que haya cambiado de número o que ya no circule.',
  },
  otherDay: {
    title: 'No circula en esta fecha',
    message: 'El horario no incluye el {train} el {date}.',
    badDate: 'El enlace a {train} no tiene una fecha válida.',
    open: 'Abrir el viaje del {date}',
  },
  unknownMarket: {
    title: 'País no encontrado',
    message: 'Este enlace es para «{code}», del que la app no tiene horario.',
  },
};
