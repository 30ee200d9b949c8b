import type {day as english} from '../en/day';

export const day: typeof english = {
  greeting: {
    morning: 'Buenos días, {{name}}',
    afternoon: 'Buenas tardes, {{name}}',
    evening: 'Buenas noches, {{name}}',
  },
  refresh: 'Actualizar',
  refreshed: 'Sus rutas están al día.',
  refreshFailed: 'No se pudo actualizar. Revise su conexión.',
  empty: {
    title: 'No hay rutas asignadas.',
    help: 'Cada ruta aparece aquí en cuanto despacho se la asigna.',
  },
  notLoaded: {
    title: 'Sus rutas no se han cargado',
    help: 'Vaya a un lugar con señal y aparecerán.',
  },
  incomplete:
    'No se pudo leer una ruta o parada, así que puede faltar o no estar al día. Llame a su oficina de despacho.',
  summary: {
    completed: 'Completadas',
    toGo: 'Por hacer',
    overdue: 'Atrasadas',
    failed: 'Fallidas',
    finished: 'No quedan paradas por hoy.',
    free: 'No hay nada programado para hoy.',
  },
  nextStop: 'Próxima parada · {{place}}',
  currentStop: 'Parada actual · {{place}}',
  openStop: 'Abrir parada',
  routes: 'Rutas',
  status: {
    assigned: 'Asignada',
    in_progress: 'En curso',
    completed: 'Completada',
    cancelled: 'Cancelada',
  },
  count: {
    stops_one: '{{count}} parada',
    stops_other: '{{count}} paradas',
    completed_one: '{{count}} completada',
    completed_other: '{{count}} completadas',
    failed_one: '{{count}} fallida',
    failed_other: '{{count}} fallidas',
    cancelled_one: '{{count}} cancelada',
    cancelled_other: '{{count}} canceladas',
  },
  changes: {
    title: 'Despacho hizo cambios',
    kind: {
      added: 'Parada nueva: {{name}}',
      moved: 'Reordenada: {{name}}',
      edited: 'Datos nuevos: {{name}}',
      reopened: 'Reabierta: {{name}}',
      cancelled: 'Cancelada: {{name}}',
      removed: 'Retirada de su ruta: {{name}}',
    },
    showAll: 'Ver todos ({{total}})',
    dismiss: 'Entendido',
  },
  route: {
    subtitle: '{{day}} · {{completed}} de {{total}} completadas',
    start: 'Iniciar viaje',
    message: 'Escribir a despacho',
    pin: 'Marcador {{sequence}}, {{status}}',
    you: 'Su ubicación',
    showList: 'Ver toda la lista',
    showMap: 'Ver el mapa',
    gone: {
      title: 'Esta ruta ya no está en su lista',
      help: 'Ya terminó o despacho se la asignó a otra persona. Regrese para ver sus otras rutas.',
    },
  },
};
