import type { organization as english } from '../en/organization';

export const organization: typeof english = {
  title: 'Organización',
  rename: 'Cambiar el nombre',
  memberCount_one: '{{count, number}} miembro',
  memberCount_other: '{{count, number}} miembros',
  sharedTokens: 'tokens compartidos disponibles',
  healthcare: 'Sanitaria',
  planEnded:
    'El plan Empresa ha terminado. Hasta que el propietario lo renueve, cada miembro usa su propio plan y el inicio de sesión único está desactivado.',
  privacy:
    'Los administradores ven quién hizo qué y cuándo. Nunca ven traducciones, archivos ni mensajes.',
  name: {
    label: 'Nombre de la organización',
    invalid: 'Escribe un nombre de hasta 80 caracteres.',
  },
  roles: {
    owner: 'Propietario',
    admin: 'Admin',
    member: 'Miembro',
  },
  adminOnly: {
    title: 'Solo para administradores',
    message: 'Si necesitas acceso, pídeselo a un administrador de tu organización.',
  },
  create: {
    title: 'Trae a tu equipo a Tolka',
    message: 'Tu plan Empresa incluye una organización. Créala e invita a tus compañeros.',
    upgradeMessage:
      'Las organizaciones vienen con el plan Empresa. Para unirte a una, pide a su administrador que invite a tu correo.',
    action: 'Crear organización',
    submit: 'Crear',
    benefits: {
      pool: {
        title: 'Tokens compartidos',
        message: 'Los miembros no necesitan un plan propio',
      },
      sso: {
        title: 'Inicio de sesión único',
        message: 'Con cualquier proveedor de OpenID Connect',
      },
      audit: {
        title: 'Un registro de cada acceso',
        message: 'Quién hizo qué y cuándo, sin contenido',
      },
    },
  },
  received: {
    waiting: 'Tienes una invitación',
    title: 'Únete a {{name}}',
    from: {
      member: 'Invitación de {{email}}',
      admin: 'Invitación como administrador de {{email}}',
    },
    terms:
      'Usarás los tokens de la organización. Si tienes un plan propio, no cambia. Los administradores verán un registro de tu actividad, pero nunca tu contenido.',
    healthcare:
      'Al unirte, esta cuenta pasa a ser sanitaria para siempre: se bloquea por inactividad y sus registros se conservan seis años.',
    accept: 'Unirme',
    decline: 'Rechazar',
    joined: 'Te has unido a {{name}}',
  },
  invite: {
    action: 'Invitar a un miembro',
    hint: 'Recibirá un correo y tendrá 14 días para unirse.',
    submit: 'Enviar invitación',
    sent: 'Invitación enviada',
    pending: 'Invitados',
    expires: '{{role}} · caduca: {{date}}',
    title: 'Invitación',
    resend: 'Volver a enviar',
    cancel: 'Cancelar la invitación',
    cancelled: 'Invitación cancelada',
  },
  members: {
    title: 'Miembros',
    search: 'Buscar miembros',
    noMatch: 'Ningún miembro coincide con la búsqueda.',
    more: 'Busca para encontrar a los demás miembros.',
    you: '{{name}} (tú)',
    usage: 'Consumo en los últimos 30 días: {{tokens}}',
    ownerHint:
      'El plan del propietario paga la organización, así que siempre es administrador y no puede salir.',
    makeAdmin: 'Hacer administrador',
    makeMember: 'Quitar el rol de administrador',
    adminHint:
      'Los administradores gestionan los miembros y el inicio de sesión único, y leen el registro de auditoría.',
    resignTitle: '¿Quitarte el rol de administrador?',
    resignMessage: 'Solo otro administrador puede devolvértelo.',
    roleChanged: 'Rol cambiado',
    remove: 'Quitar de la organización',
    removeTitle: '¿Quitar a {{name}}?',
    removeMessage:
      'Perderá al instante los tokens compartidos y el inicio de sesión único. Conservará su cuenta y su historial.',
    removeConfirm: 'Quitar',
    removed: 'Se ha quitado a {{name}}',
  },
  departure: {
    action: 'Salir de la organización',
    title: '¿Salir de {{name}}?',
    message:
      'Conservas tu historial y vuelves a tu propio plan. Para regresar necesitarás otra invitación.',
    confirm: 'Salir',
    done: 'Has salido de {{name}}',
  },
  deletion: {
    action: 'Eliminar la organización',
    title: '¿Eliminar {{name}}?',
    message:
      'Todos los miembros pierden los tokens compartidos y el inicio de sesión único, y conservan su historial. Exporta antes el registro de auditoría: después no podrás abrirlo.',
    confirm: 'Eliminar',
    done: 'Se ha eliminado {{name}}',
  },
  errors: {
    enterprise_required: 'Hace falta un plan Empresa activo.',
    already_member: 'Esa persona ya es miembro.',
    in_organization: 'Ya estás en una organización. Sal de ella para unirte a otra.',
    owner_required:
      'Tu organización necesita a su propietario. Quita antes a sus miembros o elimínala.',
  },
};
