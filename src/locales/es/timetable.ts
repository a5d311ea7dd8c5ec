import type { Messages } from '../messages';

export const timetable: Messages['timetable'] = {
  stages: {
    downloading: 'Descargando el horario',
    reading: 'Leyendo el horario',
    track: 'Situando los trenes en la vía',
    packing: 'Guardándolo para usarlo sin conexión',
  },
  step: 'Paso {step} de {steps}',
  large: {
    title: '¿Descargar este horario?',
    message:
      'La descarga ocupa al menos {megabytes} MB. Pueden aplicarse cargos por datos móviles.',
    update: 'Hay un horario más reciente (al menos {megabytes} MB)',
    updating: 'Actualizando el horario',
    accept: 'Descargar',
  },
  missing: 'Conéctate para cargar los horarios',
  notices: {
    sample: 'Horario de ejemplo',
    offline: 'Sin conexión – horario del {date}',
    notUpdated: 'No se pudo actualizar – horario del {date}',
    ended: 'Este horario terminó el {date}',
    notStarted: 'Este horario empieza el {date}',
    calculated: 'Posiciones calculadas según el horario',
    live: 'Datos en tiempo real actualizados',
    liveAge: 'Datos en tiempo real de hace {age}',
    liveUnavailable: 'Tiempo real no disponible',
    missingFeeds: 'Faltan trenes: no se pudo cargar {feeds}',
    outdatedFeeds:
      'No se pudo actualizar {feeds}: se muestra el último horario',
  },
  failures: {
    unreachable: 'No se ha podido conectar con el servidor del horario.',
    timedOut: 'El servidor del horario ha tardado demasiado en responder.',
    refused: 'El servidor del horario ha rechazado la descarga.',
    cutOff: 'La descarga del horario se ha interrumpido.',
    cancelled: 'Se ha cancelado la descarga.',
    storage:
      'No se ha podido guardar el horario. Libera espacio en este dispositivo.',
    notZip: 'El servidor ha enviado algo que no es un horario.',
    damaged: 'El horario descargado está dañado.',
    missingTable: 'El horario descargado está incompleto.',
    badTable: 'No se ha podido leer el horario descargado.',
    noTrains: 'El horario descargado no tiene trenes.',
    tooLarge: 'El horario es demasiado grande para esta app.',
  },
  failed: {
    cancelled: 'Aún no hay horario',
    storage: 'No hay espacio suficiente',
    download: 'La descarga ha fallado',
    content: 'Este horario no se puede usar',
  },
  alerts: {
    spoken: 'Aviso de servicio: {text}',
    showAll: 'Ver todos los avisos ({total})',
    openPage: 'Más información del operador',
  },
  addedTrainGone:
    'Este tren especial solo figura en los datos en tiempo real, que ahora no lo incluyen. Puede que haya llegado o que no haya conexión.',
  removed: {
    title: 'Horario eliminado',
    message: 'Los trenes volverán a aparecer tras una nueva descarga.',
    failed: 'No se pudo eliminar el horario.',
  },
};
