import type {sharing as english} from '../en/sharing';

export const sharing: typeof english = {
  title: 'Compartir ubicación',
  status: {
    off: 'Desactivado',
    asking: 'Esperando el permiso',
    permission_missing: 'Desactivado · falta el permiso',
    nothingSent: 'Activado · aún sin envíos',
    sentJustNow: 'Activado · último envío: ahora',
    sentSecondsAgo: 'Activado · último envío: hace {{seconds}} s',
    sentAt: 'Activado · último envío: {{time}}',
  },
  warning: {
    services_off: {
      title: 'Ubicación del teléfono desactivada',
      help: 'Actívela en los ajustes del teléfono para que despacho pueda ver dónde está.',
    },
    permission_missing: {
      title: 'Permita siempre la ubicación',
      help: 'En los ajustes de Porchlight, elija “Siempre” o “Permitir todo el tiempo”. Luego active esta opción.',
    },
    stalled: {
      title: 'Sin señal de ubicación',
      help: 'Salga al aire libre o desactive el ahorro de batería para Porchlight.',
    },
    foreground_only: {
      title: 'Solo con la app abierta',
      help: 'Permita la ubicación todo el tiempo para seguir compartiéndola mientras navega.',
    },
    approximate: {
      title: 'Solo ubicación aproximada',
      help: 'Despacho ve su zona, no su calle. Active la ubicación precisa para Porchlight.',
    },
  },
  stalledSince: 'Sin señal. Última ubicación: {{time}}',
  stopped: 'Ya no comparte su ubicación',
  interruption: {
    permission_revoked:
      'Se quitó el permiso. Vuelva a compartirla desde Cuenta.',
    other_phone:
      'Se cambió en otro teléfono. Vuelva a compartirla desde Cuenta.',
    session_ended:
      'Su sesión había terminado. Vuelva a compartirla desde Cuenta.',
  },
  isOn: 'Compartiendo su ubicación con despacho',
  isOnWithProblem: 'Compartir ubicación: activado',
  details: 'Detalles',
  turnOff: 'Desactivar',
  dismiss: 'Cerrar',
  turnedOff: 'Ya no comparte su ubicación.',
  turnOffUnsaved:
    'Ya no comparte su ubicación, pero el teléfono no pudo guardar el cambio. Libere espacio antes de cerrar la app.',
  settingsFailed:
    'No se pudieron abrir los ajustes. Ábralos desde la pantalla de inicio.',
  consent: {
    title: '¿Compartir su ubicación con despacho?',
    what: {
      title: 'Qué se envía',
      body: 'Su posición, la precisión y su velocidad, cada 30 segundos o 50 metros, y el lugar donde completa cada parada.',
    },
    who: {
      title: 'Quién la ve',
      body: 'El personal de despacho autorizado de {{organization}}, para seguir las entregas. Su recorrido se borra a los {{days}} días.',
    },
    when: {
      title: 'Cuándo',
      body: 'Solo con la sesión iniciada y esta opción activada, incluso con la app en segundo plano.',
    },
    choice: {
      title: 'Usted decide',
      body: 'La app funciona sin esto. Desactívelo en Cuenta cuando quiera.',
    },
    agree: 'Aceptar',
    decline: 'Ahora no',
  },
  dayDone: {
    title: 'No quedan paradas hoy',
    body: 'Despacho aún puede ver dónde está. ¿Dejar de compartir su ubicación?',
    accept: 'Dejar de compartir',
    decline: 'Seguir compartiendo',
  },
  notification: {
    title: 'Compartiendo su ubicación',
    text: 'Despacho puede ver dónde está. Desactívelo en Cuenta.',
  },
};
