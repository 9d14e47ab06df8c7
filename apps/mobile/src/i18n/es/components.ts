import type { components as english } from '../en/components';

export const components: typeof english = {
  clearSearch: 'Borrar búsqueda',
  errorTitle: 'No se pudo cargar',
  offlineTitle: 'Sin conexión',
  offlineMessage: 'Se cargará al volver la conexión.',
  nextPageFailed: 'No se cargaron los elementos anteriores.',
  scrollToNewest: 'Ir a lo más reciente',
  showSomeone: 'Mostrar a pantalla completa',
  flipText: 'Girar hacia la otra persona',
  tooLong_one: 'Sobra 1 carácter. Un mensaje admite hasta {{limit, number}}.',
  tooLong_other: 'Sobran {{count, number}} caracteres. Un mensaje admite hasta {{limit, number}}.',
  permission: {
    microphone: {
      title: 'Tolka no puede oírte',
      message: 'Permite el acceso al micrófono en Ajustes. Tolka solo escucha cuando se lo pides.',
    },
    camera: {
      title: 'Tolka no puede usar la cámara',
      message:
        'Permite el acceso a la cámara en Ajustes. Tolka solo la usa mientras ves la imagen.',
    },
    photos: {
      title: 'Tolka no puede abrir tus fotos',
      message: 'Permite el acceso a las fotos en Ajustes. Tolka solo lee la foto que elijas.',
    },
  },
};
