import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  headline: 'Hazte entender, estés donde estés.',
  tagline: 'Traduce voz, texto, fotos y llamadas.',
  expired: 'Vuelve a iniciar sesión. Todo lo de este teléfono sigue aquí.',
  offline: 'Sin conexión. Conéctate para entrar.',
  email: {
    label: 'Correo electrónico',
    submit: 'Continuar con el correo',
    hint: 'Te enviaremos un código. Sin contraseñas.',
    invalid: 'Escribe un correo, como nombre@example.com.',
  },
  providers: { or: 'o', apple: 'Continuar con Apple', google: 'Continuar con Google' },
  code: {
    title: 'Revisa tu correo',
    sentTo: 'Escribe el código que enviamos a',
    label: 'Código de 6 dígitos',
    submit: 'Iniciar sesión',
    resend: 'Enviar otro código',
    resendIn: 'Enviar otro código en {{seconds}}\u00a0s',
    resent: 'Código enviado',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión en Tolka?',
    message:
      'Se borrarán los datos de Tolka de este teléfono. Los mensajes cifrados y los que no hayas enviado no se podrán recuperar. Tu historial seguirá en tu cuenta.',
  },
  errors: {
    invalid_id_token: 'No hemos podido confirmar el inicio de sesión. Inténtalo de nuevo.',
    email_unverified: 'No podemos confirmar esa dirección así. Continúa con tu correo.',
    identity_provider_unavailable: 'No hay conexión con Apple o Google. Inténtalo en un momento.',
    wrong_code: 'El código no es correcto. Revisa el correo e inténtalo de nuevo.',
    expired_code: 'Ese código ya no sirve. Pide otro.',
    mail_unavailable: 'No pudimos enviar el correo. Inténtalo de nuevo en un momento.',
    unauthorized: 'Vuelve a iniciar sesión.',
  },
};
