import type { contacts as english } from '../en/contacts';

export const contacts: typeof english = {
  title: 'Contactos',
  yours: 'Tus contactos',
  received: 'Invitaciones',
  sent: 'Invitaciones enviadas',
  blocked: 'Bloqueados',
  waiting: 'Esperando respuesta',
  accept: 'Aceptar',
  decline: 'Rechazar',
  review: 'Revisar',
  unblock: 'Desbloquear',
  unblockName: 'Desbloquear a {{name}}',
  message: 'Escribir a {{name}}',
  options: 'Opciones de {{name}}',
  cancelInvitation: 'Cancelar la invitación a {{email}}',
  invitationCount_one: '1 persona quiere conectar contigo',
  invitationCount_other: '{{count, number}} personas quieren conectar contigo',
  empty: {
    title: 'Aún no hay contactos',
    message: 'Invita a alguien por correo. Cuando acepte, podrás escribirle y llamarle.',
  },
  invite: {
    label: 'Invitar por correo',
    placeholder: 'nombre@example.com',
    submit: 'Invitar',
    sent: 'Invitación enviada',
  },
  remove: {
    action: 'Eliminar contacto',
    title: '¿Eliminar a {{name}}?',
    message:
      'Ya no habrá mensajes ni llamadas con esta persona. Los mensajes anteriores se conservan.',
    confirm: 'Eliminar',
  },
  block: {
    action: 'Bloquear a {{name}}',
    title: '¿Bloquear a {{name}}?',
    message: 'No podrá escribirte, llamarte ni invitarte hasta que quites el bloqueo.',
    confirm: 'Bloquear',
  },
  errors: {
    own_address: 'Esa es tu propia dirección.',
    already_contact: 'Ya está en tus contactos.',
    blocked_address: 'Has bloqueado a esta persona. Desbloquéala primero.',
    not_reachable: 'Esta persona no está en tus contactos.',
  },
};
