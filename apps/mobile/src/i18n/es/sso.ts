import type { sso as english } from '../en/sso';

export const sso: typeof english = {
  title: 'Inicio de sesión único',
  hint: 'Acceso con las cuentas de la empresa',
  copy: 'Copiar {{label}}',
  stepDone: '{{title}}, hecho',
  waiting: 'Termina de iniciar sesión en el navegador. Después volverás aquí.',
  statuses: {
    off: 'Desactivado',
    optional: 'Activado, opcional',
    required: 'Activado, obligatorio',
  },
  signIn: {
    title: 'Inicia sesión con {{name}}',
    optional: 'Tu organización te permite usar tu cuenta de trabajo.',
    required: 'Los miembros de tu organización deben usar su cuenta de trabajo.',
    healthcare:
      '¿Es tu primera vez? Al iniciar sesión aceptas la invitación y tu cuenta pasa a ser sanitaria para siempre: se bloquea por inactividad y sus registros se conservan seis años.',
    action: 'Usar cuenta de trabajo',
    useCode: 'Prefiero un código por correo',
  },
  provider: {
    title: 'Conecta tu proveedor',
    message:
      'En tu proveedor de identidad, añade una aplicación web de OpenID Connect con esta dirección de redirección. Después escribe sus datos.',
    callbackUrl: 'Dirección de redirección',
    issuer: {
      label: 'URL del emisor',
      invalid: 'Escribe una dirección que empiece por https://',
      editHint: 'Con otro emisor tendrás que volver a verificar tus dominios.',
    },
    clientId: {
      label: 'ID de cliente',
      invalid: 'Escribe el ID de cliente.',
      editHint: 'Un ID de cliente nuevo necesita su secreto.',
    },
    clientSecret: {
      label: 'Secreto de cliente',
      invalid: 'Escribe el secreto de cliente.',
      editHint:
        'Déjalo vacío para conservarlo. Un secreto nuevo desactiva el inicio de sesión único hasta que lo pruebes.',
    },
    save: 'Guardar proveedor',
    edit: 'Editar proveedor',
    discardTitle: '¿Descartar los datos sin guardar del proveedor?',
    discard: 'Descartar',
  },
  domains: {
    title: 'Verifica tu dominio',
    add: 'Añadir un dominio',
    label: 'Dominio de correo',
    hint: 'La parte de tu correo de trabajo que sigue a la @.',
    invalid: 'Escribe un dominio como example.org.',
    instructions: 'Añade este registro TXT al DNS de tu dominio y no lo quites.',
    recordName: 'Nombre del registro',
    recordValue: 'Valor del registro',
    verify: 'Comprobar el registro',
    verified: 'Verificado',
    pending: 'Sin verificar',
    remove: 'Quitar {{name}}',
    removeTitle: '¿Quitar {{name}}?',
    removeMessage: 'Los miembros con este dominio iniciarán sesión con un código por correo.',
  },
  test: {
    title: 'Pruébalo',
    message:
      'Inicia sesión una vez en tu proveedor. Si funciona, el inicio de sesión único se activa para miembros e invitados.',
    action: 'Hacer la prueba',
    again: 'Probar de nuevo',
    passed: 'El inicio de sesión único funciona',
    passedOn: 'Superada el {{date}}.',
  },
  requirement: {
    title: 'Hazlo obligatorio (opcional)',
    label: 'Exigir el inicio de sesión único',
    message:
      'Para los miembros con un dominio verificado. El propietario siempre puede usar un código por correo.',
    confirmTitle: '¿Exigir el inicio de sesión único?',
    confirmMessage: 'Los miembros que entraron de otra forma tendrán que volver a iniciar sesión.',
    confirm: 'Exigir',
  },
  deletion: {
    action: 'Desconectar el proveedor',
    confirmTitle: '¿Desconectar tu proveedor?',
    confirmMessage:
      'Se eliminan sus ajustes y dominios. Los miembros iniciarán sesión con un código por correo.',
    confirm: 'Desconectar',
  },
  errors: {
    sso_required:
      'Tu organización exige el inicio de sesión único. Úsalo con tu correo de trabajo para entrar.',
    sso_not_available:
      'El inicio de sesión único está desactivado para este correo. Usa un código.',
    sso_expired: 'Ese inicio de sesión ha caducado. Inténtalo de nuevo.',
    sso_denied: 'El inicio de sesión se canceló o tu proveedor lo rechazó.',
    sso_wrong_domain:
      'El correo de esa cuenta no pertenece a un dominio verificado de esta organización.',
    sso_not_invited: 'Aún no eres miembro. Pide a un administrador que te invite.',
    sso_identity_mismatch:
      'Este correo está vinculado a otra cuenta de trabajo. Pide ayuda a un administrador.',
    sso_stale_authentication:
      'Tu proveedor no confirmó un inicio de sesión reciente, necesario en cuentas sanitarias. Pide ayuda a un administrador.',
    sso_not_tested: 'Verifica un dominio y supera la prueba antes.',
    sso_secret_required: 'Escribe el secreto del nuevo proveedor o cliente.',
    sso_issuer_not_public:
      'El emisor debe ser una dirección https pública. Revisa cómo está escrita.',
    sso_provider_unreachable: 'El proveedor de identidad no responde. Inténtalo en un momento.',
    sso_invalid_provider: 'No hay ningún proveedor de OpenID Connect en la URL del emisor.',
    sso_client_rejected:
      'El proveedor rechazó el ID o el secreto de cliente de Tolka. Un administrador debe revisarlos.',
    sso_invalid_token:
      'La respuesta del proveedor no es de fiar o no incluye un correo confirmado.',
    domain_taken: 'Otra organización ya ha verificado este dominio.',
    public_mail_domain: 'Usa el dominio de tu organización, no un servicio de correo público.',
    too_many_domains: 'Puedes añadir hasta 20 dominios.',
    domain_record_missing:
      'El registro aún no aparece. Los cambios de DNS pueden tardar unas horas.',
    dns_unavailable: 'No se pudo consultar el dominio. Inténtalo en un momento.',
  },
};
