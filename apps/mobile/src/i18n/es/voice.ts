import type { voice as english } from '../en/voice';

export const voice: typeof english = {
  listen: 'Escuchar',
  stopPlayback: 'Detener la reproducción',
  interrupted: 'La grabación se detuvo por una llamada o porque saliste de Tolka.',
  microphoneUnavailable:
    'No se pudo activar el micrófono. Cierra otras apps que lo usen e inténtalo de nuevo.',
  noSpeech: 'Tolka no oyó a nadie. No se han usado tokens.',
  reconnecting: 'Reconectando. Puedes seguir hablando.',
  lowBalance_one: 'Tus tokens se agotan en {{count}} segundo.',
  lowBalance_other: 'Tus tokens se agotan en unos {{count}} segundos.',
  notTranslated: 'Esta parte no se pudo traducir.',
  conversation: {
    title: 'Voz',
    emptyTitle: 'Hablando se entiende la gente',
    emptyMessage:
      'Mantén pulsado tu botón y habla, o tócalo para empezar y terminar. Tolka hace el resto.',
    faceToFace: 'Vista cara a cara',
    listLayout: 'Vista de lista',
    mute: 'No leer las traducciones en voz alta',
    unmute: 'Leer las traducciones en voz alta',
    listening: 'Escuchando',
    translating: 'Traduciendo',
    speakNow: 'Habla ahora',
    holdToTalk: 'Mantén para hablar',
    releaseToTranslate: 'Suelta para traducir',
    tapToTranslate: 'Toca para traducir',
    tapToType: 'Toca para escribir',
    speakLabel: 'Hablar en {{language, lowercase}}',
    finishLabel: 'Terminar de hablar en {{language, lowercase}}',
    typeLabel: 'Escribir en {{language, lowercase}}',
    typeInstead: 'No hay reconocimiento de voz en {{language, lowercase}}; usa el teclado.',
    translate: 'Traducir',
    message: '¿Qué quieres decir?',
    replay: 'Volver a escuchar',
  },
  live: {
    captionsTitle: 'Subtítulos',
    captionsEmptyTitle: 'No te pierdas ni una palabra',
    captionsEmptyMessage:
      'Acerca el teléfono a quien habla. La traducción aparece mientras lo hace.',
    captionsStart: 'Iniciar subtítulos',
    transcribeTitle: 'Transcribir',
    transcribeEmptyTitle: 'Convierte la voz en texto',
    transcribeEmptyMessage:
      'Acerca el teléfono a quien habla. El texto se guarda en el historial; el audio, nunca.',
    transcribeStart: 'Empezar a transcribir',
    spokenLanguage: 'Idioma hablado',
    listeningTitle: 'Escuchando',
    listeningMessage: 'Las palabras aparecen aquí en cuanto alguien habla.',
    stop: 'Detener',
    saved: 'Guardado en el historial',
    openSession: 'Ver en el historial',
    startAgain: 'Nueva grabación',
  },
  unavailable: {
    sameLanguage: {
      title: 'Los dos idiomas son {{source, lowercase}}',
      message: 'Elige otro idioma al que traducir.',
    },
    notApproved: {
      title:
        'La traducción de {{source, lowercase}} a {{target, lowercase}} no está aprobada para uso sanitario',
      message: 'Elige otros idiomas o pide a tu administrador que apruebe este par.',
    },
    noTranslation: {
      title: 'Tolka no puede traducir de {{source, lowercase}} a {{target, lowercase}}',
      message: 'Elige otros idiomas para continuar.',
    },
    noRecognition: {
      title: 'No hay reconocimiento de voz en {{source, lowercase}}',
      message: 'Elige un idioma con el icono del micrófono o escribe en Texto.',
    },
  },
  errors: {
    stream_disconnected:
      'La grabación se detuvo porque se perdió la conexión. Lo que ves se conserva.',
    stream_insufficient_tokens:
      'La grabación se detuvo porque se agotaron tus tokens. Lo que ves se conserva.',
    stream_engine_failed: 'La grabación se detuvo por un problema nuestro. Inténtalo de nuevo.',
    speech_capacity_exceeded: 'Tolka tiene mucho trabajo ahora. Inténtalo en un momento.',
    recognition_unavailable: 'No hay reconocimiento de voz en este idioma. Puedes escribirlo.',
    recognition_not_approved:
      'El reconocimiento de voz de este idioma no está aprobado para uso sanitario.',
    recognition_failed: 'Tolka no pudo procesar lo que se dijo. Inténtalo de nuevo.',
    synthesis_failed: 'No se pudo leer en voz alta. Inténtalo de nuevo.',
    synthesis_unavailable: 'No hay voz para este idioma ni en este teléfono ni en Tolka.',
  },
};
