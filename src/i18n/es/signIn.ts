import type {signIn as english} from '../en/signIn';

export const signIn: typeof english = {
  tagline: 'Equipo médico, entregado en casa.',
  title: 'Iniciar sesión',
  email: 'Correo del trabajo',
  continue: 'Continuar',
  issued: 'Las cuentas las crea su organización.',
  code: {
    title: 'Revise su correo',
    sentTo: 'Escriba el código de 6 dígitos que enviamos a {{email}}.',
    label: 'Código de acceso',
    resend: 'Enviar otro código',
    resendIn: 'Enviar otro código en {{seconds}} s',
    resent: 'Le enviamos un código nuevo.',
    otherEmail: 'Usar otro correo',
  },
  ended: {
    expired:
      'Su sesión venció. Inicie sesión de nuevo y se enviará el trabajo pendiente de este teléfono.',
    disabled:
      'Su cuenta fue desactivada. El trabajo sin enviar queda en este teléfono hasta que su oficina de despacho la reactive.',
  },
  problem: {
    invalid_email: 'Escriba su correo completo, con la @.',
    invalid_code: 'Escriba solo los 6 dígitos del correo.',
    no_account:
      'No hay una cuenta de conductor activa. Comuníquese con su oficina de despacho.',
    resend_too_soon: 'Acabamos de enviar un código. Revise su correo.',
    address_limit_one:
      'Se enviaron demasiados códigos a este correo. Inténtelo de nuevo en {{count}} minuto.',
    address_limit_other:
      'Se enviaron demasiados códigos a este correo. Inténtelo de nuevo en {{count}} minutos.',
    caller_limit_one:
      'Hubo demasiados intentos desde esta red. Use otra red o espere {{count}} minuto.',
    caller_limit_other:
      'Hubo demasiados intentos desde esta red. Use otra red o espere {{count}} minutos.',
    mail_failed:
      'No se pudo enviar el correo. Inténtelo de nuevo o comuníquese con su oficina de despacho.',
    wrong_code_one: 'El código no es correcto. Le queda {{count}} intento.',
    wrong_code_other: 'El código no es correcto. Le quedan {{count}} intentos.',
    code_expired: 'El código venció o ya se usó. Pida uno nuevo.',
    too_many_guesses: 'Demasiados intentos fallidos. Pida un código nuevo.',
    unreachable:
      'No se pudo conectar con la oficina. Revise su conexión e inténtelo de nuevo.',
    storage:
      'Este teléfono no pudo guardar su sesión. Libere espacio y pida un código nuevo.',
  },
};
