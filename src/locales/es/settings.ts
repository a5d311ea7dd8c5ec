import type { Messages } from '../messages';

export const settings: Messages['settings'] = {
  market: 'País',
  language: 'Idioma',
  deviceLanguage: 'Idioma del dispositivo',
  notifications: 'Notificaciones',
  notificationsDetail: 'De los trenes que sigues',
  account: 'Cuenta',
  about: 'Acerca de',
  disclaimer:
    'Train Timetable Map no está vinculada a ningún operador ferroviario. Las horas proceden de horarios publicados, así que consulta al operador antes de viajar.',
  version: 'Versión {version}',
  sources: {
    title: 'Fuentes de datos',
    all: 'Fuentes de todos los países',
    licence: 'Licencia: {licence}',
    noLicence: 'No consta licencia abierta',
    downloaded: 'Descargado el {date}',
    notDownloaded: 'Sin descargar',
    sample: 'Un ejemplo ficticio sustituye a este horario.',
    attributions: 'Con datos de {names}',
    corrected: 'La app corrige estos errores del archivo publicado:',
    track: {
      surveyed:
        'Trazado según líneas férreas cartografiadas de {file}. © OpenStreetMap contributors, ODbL.',
      bundled:
        'Donde el editor no indica el trazado, se usan las líneas aproximadas de la app. Natural Earth, dominio público.',
      published: 'Trazado según el editor.',
    },
  },
  markets: {
    US: 'Estados Unidos',
    PL: 'Polonia',
    BE: 'Bélgica',
    DE: 'Alemania',
    NL: 'Países Bajos',
    FR: 'Francia',
    ES: 'España',
    FI: 'Finlandia',
    CA: 'Canadá',
    GB: 'Gran Bretaña',
    CH: 'Suiza',
    NO: 'Noruega',
    AT: 'Austria',
    IT: 'Italia',
    HR: 'Croacia',
    IE: 'Irlanda',
    PT: 'Portugal',
    SE: 'Suecia',
    AU: 'Australia',
  },
  privacy: {
    title: 'Privacidad',
    stored:
      'La app no te rastrea, y no guarda ni envía tu ubicación. Los ajustes, las rutas guardadas y los trenes seguidos se quedan en este dispositivo y en sus copias de seguridad.',
    downloads:
      'Los servidores que facilitan horarios y datos en directo ven tu dirección IP y qué país cargas. Las búsquedas se hacen en este dispositivo.',
    account:
      'Si inicias sesión, el ID de tu cuenta y un token de notificaciones pueden enviarse al servidor de la app. Al cerrar sesión se borran de allí.',
  },
  storage: {
    title: 'Almacenamiento',
    size: '{megabytes} MB',
    remove: 'Eliminar',
    removeMarket: 'Eliminar el horario: {market}',
    frees:
      'Se liberan {size}. Las rutas y estaciones guardadas y los trenes seguidos se conservan, pero sin avisos de retraso.',
    returns: 'El horario se descargará de nuevo al volver a abrir este país.',
    inUse:
      'Este horario está en uso: no se mostrarán trenes hasta que se descargue de nuevo, a más tardar en el próximo inicio.',
  },
};
