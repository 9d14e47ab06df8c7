import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Tolka',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  continue: 'Continuar',
  copied: 'Copiado',
  copy: 'Copiar',
  delete: 'Eliminar',
  done: 'Listo',
  loading: 'Cargando',
  openSettings: 'Abrir ajustes',
  retry: 'Reintentar',
  save: 'Guardar',
  search: 'Buscar',
  share: 'Compartir',
  tokens_one: '{{count, number}} token',
  tokens_other: '{{count, number}} tokens',
  offline: 'Sin conexión. Lo guardado sigue disponible.',
  crash: {
    title: 'Algo ha fallado',
    message: 'Tu historial y tus mensajes están a salvo. Reinténtalo para volver a abrir Tolka.',
  },
  errors: {
    unknown: 'Algo ha fallado. Inténtalo de nuevo.',
    network: 'No se puede conectar con Tolka. Revisa tu conexión e inténtalo de nuevo.',
    timeout: 'Está tardando demasiado. Inténtalo de nuevo.',
    invalid_response: 'Esta versión no puede leer la respuesta de Tolka. Actualiza la app.',
  },
};
