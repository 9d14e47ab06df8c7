import type { messages as english } from '../en/messages';

export const messages: typeof english = {
  title: 'Mensajes',
  new: 'Nuevo mensaje',
  search: 'Buscar nombre',
  noMatchTitle: 'Sin resultados',
  noMatchMessage: 'Prueba con otro nombre.',
  encrypted: 'Chat cifrado',
  unread_one: '{{count, number}} mensaje sin leer',
  unread_other: '{{count, number}} mensajes sin leer',
  composer: 'Mensaje',
  send: 'Enviar',
  resend: 'Volver a enviar',
  translate: 'Traducir',
  translating: 'Traduciendo…',
  translatedFrom: 'Traducción automática: {{language}}',
  unsupportedLanguage: 'Tolka aún no puede traducir esto a tu idioma.',
  notSent: 'Este mensaje no se envió.',
  discardTitle: '¿Eliminar este mensaje sin enviar?',
  saveFailed:
    'No se pudo guardar el mensaje en este teléfono. Libera espacio y mantén Tolka abierta.',
  peerCouldNotOpen:
    '{{name}} no pudo abrirlo. Puede que tenga otro teléfono o que haya reinstalado Tolka.',
  unreachable: 'No puedes escribir a {{name}} porque ya no está en tus contactos.',
  blocked: 'Has bloqueado a {{name}}.',
  readingLanguage: 'Leer los mensajes en',
  empty: {
    title: 'Aún no hay conversaciones',
    message: 'Escribe en tu idioma. Lo leerán en el suyo.',
    action: 'Iniciar una conversación',
  },
  start: {
    title: 'Saluda a {{name}}',
    translated: 'Escribe en tu idioma. Cada persona lee la traducción, con el original debajo.',
    encrypted:
      'Estos mensajes solo se abren en tus dispositivos y en los suyos. Ni siquiera Tolka puede leerlos.',
  },
  preview: {
    own: 'Tú: {{text}}',
    draft: 'Borrador: {{text}}',
    queued: 'Enviando: {{text}}',
    failed: 'No enviado: {{text}}',
    unreadable: 'No se puede abrir aquí',
  },
  status: {
    queued: 'Pendiente de envío',
    sent: 'Enviado',
    delivered: 'Entregado',
    read: 'Leído',
    failed: 'No enviado',
    unreadable: 'No se pudo abrir',
  },
  noKey: {
    message: 'Pide a {{name}} que abra Tolka. Podrás enviar mensajes cifrados en cuanto lo haga.',
    action: 'Avisar',
    request: 'Abre Tolka para que pueda enviarte un mensaje cifrado.',
  },
  notice: {
    encrypted: 'A partir de aquí, los mensajes están cifrados de extremo a extremo.',
    peerDevices: 'Los dispositivos de {{name}} han cambiado, y también el número de seguridad.',
    ownDevices:
      'Tus dispositivos han cambiado. Si no has sido tú, revisa tus dispositivos en Ajustes.',
    verify: 'Comprobar el número de seguridad',
    missingKey_one:
      '1 mensaje no se puede abrir aquí porque se cifró para otro dispositivo. Pídelo de nuevo si no lo viste.',
    missingKey_other:
      '{{count, number}} mensajes no se pueden abrir aquí porque se cifraron para otro dispositivo. Pide de nuevo los que no viste.',
  },
  unreadable: {
    missingKey: 'Un mensaje se cifró para otro dispositivo.',
    tampered: 'Un mensaje se alteró por el camino, así que no se muestra.',
    replayed: 'Un mensaje anterior llegó por segunda vez, así que no se muestra.',
    unencrypted: 'Un mensaje llegó sin cifrar, así que no se muestra.',
  },
  consent: {
    title: '¿Traducir los mensajes cifrados?',
    message:
      'Para traducirlos, este teléfono envía el texto de los mensajes de {{name}} al servidor de Tolka, que puede leerlo mientras lo traduce y no guarda nada. Puedes desactivarlo en los detalles de la conversación.',
    confirm: 'Permitir traducción',
  },
  details: {
    title: 'Detalles',
    open: '{{name}}, detalles de la conversación',
    hint: 'Ver detalles',
  },
  encryption: {
    title: 'Cifrado de extremo a extremo',
    off: 'Actívalo para que solo tus dispositivos y los suyos puedan leer los mensajes nuevos.',
    on: 'Activado de forma permanente en esta conversación.',
    required: 'Siempre activado con una cuenta sanitaria.',
    confirmTitle: '¿Activar el cifrado?',
    confirmMessage:
      'No se podrá desactivar. Un dispositivo nuevo no podrá leer los mensajes cifrados anteriores y Tolka preguntará antes de traducir.',
    confirm: 'Activar',
  },
  autoTranslate: {
    title: 'Traducción automática',
    plain: 'Cuesta 1 token por cada 100 caracteres.',
    encrypted: 'El servidor de Tolka ve el texto al traducirlo y no guarda nada.',
  },
  safety: {
    title: 'Número de seguridad',
    verified: 'Verificado',
    unverified: 'Sin verificar',
    mark: 'Marcar como verificado',
    clear: 'Quitar la verificación',
    help: 'Compara este número con el del teléfono de {{name}}, en persona o por llamada. Si coinciden, solo los dispositivos de abajo pueden leer los mensajes.',
    you: 'Tú',
    devices_one: '{{count}} dispositivo',
    devices_other: '{{count}} dispositivos',
  },
};
