import type { assistant as english } from '../en/assistant';

export const assistant: typeof english = {
  title: 'Asistente',
  caution: 'La IA puede equivocarse. Comprueba lo importante.',
  placeholder: {
    chat: 'Pregunta algo',
    image: 'Describe una imagen',
  },
  send: 'Enviar',
  stop: 'Detener',
  regenerate: 'Volver a generar',
  previousReply: 'Respuesta anterior',
  nextReply: 'Respuesta siguiente',
  writing: 'Escribiendo una respuesta',
  drawing: 'Creando la imagen',
  imageMode: 'Imagen',
  imageModeWithCost: 'Imagen · {{cost}}',
  imageOf: 'Imagen generada: {{prompt}}',
  newConversation: 'Nueva conversación',
  openConversation: 'Abrir conversación',
  askAboutThis: 'Preguntar',
  transcriptOf: 'Transcripción: {{title}}',
  cost: {
    estimate_one: 'Estimación: {{count, number}} token',
    estimate_other: 'Estimación: {{count, number}} tokens',
    approximate_one: '{{count, number}} token, por longitud',
    approximate_other: '{{count, number}} tokens, por longitud',
    none: 'Sin coste',
  },
  notes: {
    stopped: 'Detuviste esta respuesta.',
    outputLimit: 'La respuesta llegó a su límite de longitud. Pide al modelo que continúe.',
    usageMissing: 'El modelo no informó de su uso, así que esta respuesta se cobró por longitud.',
    earlier_turns: 'Los primeros mensajes no cabían en este modelo, así que no los leyó.',
    transcript_end:
      'La transcripción es demasiado larga para este modelo, así que solo leyó el principio.',
  },
  models: {
    title: 'Elige un modelo',
    current: 'Modelo: {{name}}',
    capability: {
      chat: 'Chat',
      image: 'Imágenes',
    },
    pricing:
      'Puedes cambiar en cualquier momento. Una respuesta cuesta 1 token de Tolka por cada 100 tokens que el modelo lee o escribe.',
    approvedOnly: 'Solo se muestran los modelos aprobados para información de salud.',
  },
  unavailable: {
    none: {
      title: 'No hay ningún modelo de IA configurado',
      message:
        'El asistente funcionará cuando quien administra tu servidor de Tolka añada un modelo.',
    },
    notApproved: {
      title: 'Ningún modelo está aprobado para uso sanitario',
      message:
        'La información de salud solo se envía a modelos aprobados. Pide a quien administra tu servidor de Tolka que apruebe uno.',
    },
  },
  starters: {
    names: {
      write: 'Escribir',
      summarize: 'Resumir',
      analyze: 'Analizar',
      practice: 'Practicar',
    },
    general: {
      title: '¿En qué te ayudo?',
      write: {
        hint: 'Un mensaje en {{target, lowercase}}',
        prompt:
          'Escribe un mensaje natural en {{target, lowercase}}, con su significado en {{source, lowercase}}, que diga: ',
      },
      summarize: {
        hint: 'Lo esencial en {{source, lowercase}}',
        prompt: 'Resume esto en {{source, lowercase}} en unos pocos puntos: ',
      },
      analyze: {
        hint: 'El tono y la gramática de un texto',
        prompt:
          'Explica en {{source, lowercase}} el tono, la gramática y los modismos de este texto en {{target, lowercase}}: ',
      },
      practice: {
        hint: 'Una conversación en {{target, lowercase}}',
        prompt:
          'Practiquemos {{target, lowercase}}. Hazme una pregunta cada vez y corrige mis errores en {{source, lowercase}}.',
      },
    },
    transcript: {
      title: 'Pregunta sobre esta transcripción',
      write: {
        hint: 'Un seguimiento en {{target, lowercase}}',
        prompt:
          'Escribe un breve mensaje de seguimiento de esta transcripción en {{target, lowercase}}.',
      },
      summarize: {
        hint: 'Lo esencial y los próximos pasos',
        prompt: 'Resume esta transcripción: lo esencial, las decisiones y los próximos pasos.',
      },
      analyze: {
        hint: 'Tono y preguntas pendientes',
        prompt: 'Describe el tono de esta transcripción y enumera las preguntas pendientes.',
      },
      practice: {
        hint: 'Sus frases útiles en {{target, lowercase}}',
        prompt:
          'Pregúntame frases útiles en {{target, lowercase}} para esta transcripción, de una en una.',
      },
    },
  },
  dictation: {
    start: 'Dictar',
    finish: 'Terminar de dictar',
    listening: 'Escuchando',
    noSpeech: 'Tolka no oyó ninguna palabra. Inténtalo de nuevo.',
    denied: 'El dictado necesita acceso al micrófono.',
  },
  link: {
    title: '¿Abrir este enlace?',
    open: 'Abrir',
    failed: 'No se pudo abrir este enlace.',
  },
  discard: {
    title: '¿Descartar el mensaje sin enviar?',
    confirm: 'Descartar',
  },
  conversations: {
    title: 'Conversaciones',
    search: 'Buscar',
    details: 'Detalles de {{name}}',
    emptyTitle: 'Aún no hay conversaciones',
    emptyMessage: 'Lo que preguntes al asistente se guarda aquí y en el historial.',
  },
  report: {
    action: 'Denunciar',
    title: {
      chat: 'Denunciar esta respuesta',
      image: 'Denunciar esta imagen',
    },
    question: '¿Cuál es el problema?',
    reason: {
      offensive: 'Ofensiva',
      harmful: 'Dañina',
      other: 'Otro',
    },
    note: 'Nota (opcional)',
    shared: 'Quienes lo revisen verán esta respuesta, tu mensaje anterior y tu nota.',
    sharedPhi:
      'Para proteger la información de salud, quienes lo revisen no verán esta conversación ni tu nota.',
    send: 'Enviar denuncia',
    sent: 'Denuncia enviada. Gracias.',
  },
  errors: {
    model_timeout: 'El modelo tardó demasiado en responder.',
    model_rate_limited: 'El modelo está ocupado. Espera un momento o elige otro.',
    model_unavailable: 'El modelo no está disponible ahora.',
    model_rejected: 'El modelo rechazó esta solicitud.',
    model_output_invalid: 'El modelo no envió nada que Tolka pueda mostrar.',
    model_unknown: 'Ese modelo ya no está disponible. Elige otro.',
    model_not_approved: 'Ese modelo no está aprobado para información de salud.',
    prompt_too_long:
      'Tu mensaje es demasiado largo para este modelo. Acórtalo o elige otro modelo.',
    reply_interrupted: 'La respuesta se interrumpió.',
    reply_running: 'Espera a que termine la respuesta actual.',
  },
};
