import type { healthcare as english } from '../en/healthcare';

export const healthcare: typeof english = {
  title: 'Modo sanitario',
  machineTranslation: 'Traducción automática. Revisa los datos clave.',
  machineTranslationFile: 'Traducción automática - {{name}}',
  holdMessage:
    'Desaparece ahora de todos tus dispositivos. Al ser un registro de salud, se conserva cifrado hasta el {{date}} y después se borra.',
  lock: {
    title: 'Sesión bloqueada',
    message: 'Pasaron 15 minutos sin uso. Desbloquea para continuar.',
    sendCode: 'Enviarme un código',
    unlock: 'Desbloquear',
    switchAccount: 'Usar otra cuenta',
    offline: 'No tienes conexión. Conéctate para recibir un código.',
    offlineWithBiometrics: 'No tienes conexión. Aun así puedes desbloquear y leer lo guardado.',
  },
  biometrics: {
    faceId: 'Face\u00a0ID',
    touchId: 'Touch\u00a0ID',
    other: 'biometría',
    unlockWith: 'Desbloquear con {{name}}',
    detail: 'Funciona sin conexión. Cualquier persona registrada en este teléfono puede usarlo.',
    prompt: 'Desbloquear Tolka',
    failed: 'No ha funcionado. Inténtalo de nuevo o desbloquea con un código.',
  },
  status: {
    title: 'Activado en esta cuenta',
    detail: 'Forma parte de un acuerdo firmado y no se puede desactivar.',
  },
  signIn: {
    heading: 'En este teléfono',
    idle: 'Se bloquea a los 15 minutos',
    idleDetail: 'Tocar, escribir o hablar reinicia el tiempo.',
    end: 'Sesión abierta hasta: {{time}}',
    endDetail: 'Una sesión dura 8 horas. Tus mensajes siguen en este teléfono.',
  },
  safeguards: {
    heading: 'Registros de salud',
    encryption: 'Siempre cifrados',
    encryptionDetail: 'Los mensajes se cifran de extremo a extremo. El audio nunca se guarda.',
    audit: 'Cada acceso queda registrado',
    auditDetail: 'El registro indica quién y cuándo, nunca lo que se dijo.',
    retention: 'Se conservan 6 años',
    retentionDetail: 'Lo que eliminas se oculta al instante y se borra 6 años después.',
    engines: 'Solo motores aprobados',
    enginesDetail: 'Las traducciones son automáticas y no sustituyen a un intérprete cualificado.',
  },
  errors: {
    idle_locked: 'Desbloquea Tolka para continuar.',
  },
};
