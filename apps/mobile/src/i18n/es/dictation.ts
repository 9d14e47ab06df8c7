import type { dictation as english } from '../en/dictation';

export const dictation: typeof english = {
  title: 'Burbuja de dictado',
  status: {
    off: 'Dicta en cualquier app',
    pending: 'Falta un paso para terminar',
    active: 'Activada. Tócala en cualquier app para dictar',
  },
  sample: { label: 'Notas', typed: 'Lista de la compra:', dictated: 'leche, huevos y café' },
  switchLabel: 'Mostrar la burbuja',
  language: 'Idioma del dictado',
  languageUnavailable:
    'Tolka no puede transcribir {{language, lowercase}} con tu cuenta. Elige otro idioma.',
  turnedOff: 'La burbuja de dictado está desactivada',
  turnedOffOnPhone:
    'La burbuja está desactivada en este teléfono. Vuelve a intentarlo con conexión para desactivarla en todos.',
  credentialFailed: 'Tolka no pudo conectar la burbuja con tu cuenta.',
  microphoneDenied: 'La burbuja necesita el micrófono para oírte.',
  healthcareNotice:
    'Tu cuenta se bloquea tras 15 minutos sin actividad, y la burbuja también. Abre Tolka para desbloquearlas.',
  setup: {
    title: 'Termina en los ajustes de Android',
    openSettings: 'Abrir Accesibilidad',
    openFailed: 'Tolka no pudo abrir los ajustes. Ve a Ajustes y luego a Accesibilidad.',
    steps: {
      find: 'En Aplicaciones descargadas, elige «Burbuja de dictado de Tolka».',
      allow: 'Actívala y toca Permitir.',
      return: 'Vuelve a Tolka.',
    },
  },
  usage: {
    title: 'Cómo funciona',
    steps: {
      focus: 'Toca un campo de texto en cualquier app.',
      speak: 'Toca la burbuja y habla hasta un minuto.',
      finish: 'Tócala de nuevo. Tus palabras se añaden al campo.',
    },
    footnote:
      'Arrastra la burbuja para moverla. Mantenla pulsada para cancelar. El dictado usa 1 token cada 6 segundos.',
  },
  disclosure: {
    title: 'Antes de activar la burbuja',
    introduction:
      'Tolka usa el servicio de accesibilidad de Android para mostrar una burbuja sobre otras apps y añadir lo que dices a un campo de texto.',
    accept: 'Aceptar y continuar',
    decline: 'No, gracias',
    reads: {
      title: 'Lee un solo campo',
      body: 'Cuando tocas la burbuja, lee el campo de texto que seleccionaste y le añade tus palabras. Ese texto no sale de tu teléfono. Nunca lee ni rellena una contraseña.',
    },
    audio: {
      title: 'Envía tu voz a Tolka',
      body: 'La grabación se envía cifrada al servidor de Tolka, se transcribe y se descarta. No se guarda, no se registra, no se comparte ni se usa para entrenar modelos.',
    },
    idle: {
      title: 'Solo actúa cuando la tocas',
      body: 'Hasta entonces no lee, graba ni envía nada. Nunca pulsa botones ni envía mensajes.',
    },
    control: {
      title: 'Puedes desactivarla cuando quieras',
      body: 'Usa los ajustes de Tolka o los ajustes de accesibilidad de Android.',
    },
  },
};
