import type { Messages } from '../messages';

export const map: Messages['map'] = {
  label:
    'Mapa de los trenes en circulación. También aparecen en la lista del panel.',
  trains: {
    title: 'Trenes',
    count: { one: '{count} tren', other: '{count} trenes' },
    running: 'En circulación',
    scheduled: 'En circulación según el horario',
    day: 'Salida del {weekday}',
    inView: {
      running: 'A la vista, de {total} en marcha',
      scheduled: 'A la vista, de {total} según el horario',
    },
    showOutside: 'Mostrar los trenes fuera de la vista',
    hideOutside: 'Ocultar los trenes fuera de la vista',
  },
  empty: {
    current: {
      title: 'Ahora no circula ningún tren',
      message: 'Acerca el mapa y toca una estación para ver su próxima salida.',
    },
    notStarted: {
      title: 'El horario aún no ha empezado',
      message: 'Los trenes aparecerán aquí desde su primer día.',
    },
    ended: {
      title: 'El horario ha terminado',
      message:
        'Puede que sigan circulando trenes: consulta al operador hasta que se cargue uno nuevo.',
    },
  },
  choice: { title: '¿Cuál?', gone: 'Estos trenes ya no están circulando' },
  nearby: {
    title: 'Estaciones más cercanas',
    away: 'A {distance} km',
    searching: 'Buscando tu ubicación',
    failed: 'No se ha encontrado tu ubicación',
    failedHint: 'Comprueba que la ubicación está activada en este dispositivo.',
    far: 'Este horario no tiene estaciones cerca',
    switch: 'Cambiar a {market}',
  },
  controls: {
    resume: 'Mantener el tren a la vista',
    whole: 'Ver todos los trenes',
    myLocation: 'Mi ubicación',
  },
  credits: {
    title: 'Créditos',
    message:
      'Las posiciones se calculan a partir de las horas y no son lecturas de GPS. Una línea discontinua indica una vía de trazado desconocido.',
    timetable: 'Horario',
    map: 'Mapa',
  },
  failed: {
    title: 'No se puede mostrar el mapa',
    message: 'La lista de trenes y los paneles siguen funcionando.',
  },
  location: {
    use: 'Usar mi ubicación',
    askable: 'Encuentra las estaciones más cercanas',
    granted: 'Activada. Tu ubicación no sale de este dispositivo.',
    blocked: 'Desactivada. Permite la ubicación en los ajustes.',
    blockedInBrowser:
      'Desactivada. Permite la ubicación en los ajustes del sitio de tu navegador.',
  },
  legend: {
    label: 'Filtrar por tipo de tren o ruta',
    all: 'Todos los tipos y rutas',
    none: 'Ningún tren de este tipo a esta hora',
  },
  spot: { hint: 'En el centro del mapa, o toca una vía' },
};
