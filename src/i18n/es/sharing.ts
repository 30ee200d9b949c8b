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
  stalledSince:
    'Sin ubicación (la última: {{time}}). Salga al aire libre o desactive el ahorro de batería para Porchlight.',
  warning: {
    services_off:
      'La ubicación está desactivada en este teléfono. Actívela para que despacho pueda ver dónde está.',
    permission_missing:
      'Para compartir, permita la ubicación a Porchlight todo el tiempo (“Siempre”) en los ajustes del teléfono. Luego active esta opción.',
    stalled:
      'Aún no hay ubicación. Salga al aire libre o desactive el ahorro de batería para Porchlight.',
    foreground_only:
      'Solo se comparte con la app abierta. Permita la ubicación todo el tiempo para compartirla en segundo plano.',
    approximate:
      'Despacho solo ve su zona aproximada. Active la ubicación precisa para Porchlight.',
  },
  interruption: {
    permission_revoked:
      'Se dejó de compartir la ubicación porque se quitó el permiso.',
    other_phone:
      'Se dejó de compartir la ubicación aquí porque se cambió en otro teléfono.',
    session_ended:
      'Se dejó de compartir la ubicación cuando terminó su sesión.',
  },
  isOn: 'Compartiendo su ubicación con despacho',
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
      body: 'El personal de despacho autorizado de {{organization}}, para seguir el avance de las entregas.',
    },
    when: {
      title: 'Cuándo',
      body: 'Solo con la sesión iniciada y esta opción activada, incluso cuando la app está en segundo plano.',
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
