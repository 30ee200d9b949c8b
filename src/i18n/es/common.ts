import type {common as english} from '../en/common';

export const common: typeof english = {
  appName: 'Porchlight',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  done: 'Listo',
  save: 'Guardar',
  retry: 'Reintentar',
  readOn: 'Seguir leyendo',
  loading: 'Cargando',
  openSettings: 'Abrir ajustes',
  today: 'Hoy',
  yesterday: 'Ayer',
  saveFailed:
    'No se pudo guardar en este teléfono. Libere espacio e inténtelo de nuevo.',
  cannotCall:
    'Este teléfono no puede hacer llamadas. Marque el número en otro teléfono.',
  cannotNavigate:
    'No se abrió ninguna app de mapas. Instale una e inténtelo de nuevo.',
  tooLong_one: 'Sobra {{count}} carácter.',
  tooLong_other: 'Sobran {{count}} caracteres.',
  languages: {en: 'English', es: 'Español'},
  task: {delivery: 'Entrega', fitting: 'Adaptación', pickup: 'Recogida'},
  setup: {
    title: 'Esta versión no está configurada',
    message:
      'Estos ajustes faltan o no son válidos: {{names}}. Pida a quien compiló la app que los corrija en .env y la compile de nuevo.',
  },
  tabs: {
    failed: 'Cuenta, {{failed}} sin enviar',
    messages: 'Mensajes',
    unread_one: 'Mensajes, {{count}} sin leer',
    unread_other: 'Mensajes, {{count}} sin leer',
  },
  offline: {
    title: 'Sin conexión.',
    lastSynced: 'Sincronizado: {{time}}.',
    waiting_one: '{{count}} cambio en espera.',
    waiting_other: '{{count}} cambios en espera.',
  },
};
