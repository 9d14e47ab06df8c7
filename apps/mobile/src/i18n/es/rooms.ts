import type { rooms as english } from '../en/rooms';

export const rooms: typeof english = {
  "title": "Salas",
  "summary": "Reuniones en grupo, cada uno en su idioma",
  "introduction": "Cada persona habla o escribe en su idioma y lee a los demás en ese mismo idioma.",
  "code": "Código de la sala",
  "codePlaceholder": "ABC 234",
  "codeIncomplete": "El código tiene seis letras y números.",
  "join": "Entrar en la sala",
  "create": "Crear una sala",
  "rejoin": "Volver a entrar",
  "yourRooms": "Tus salas",
  "roomTitle": "Sala {{code}}",
  "status": {
    "open": "Esperando a los demás",
    "live": "En directo",
    "locked": "Cerrada",
    "ended": "Finalizada"
  },
  "reconnecting": "Reconectando…",
  "invitationHint": "Los demás entran con este código en Tolka.",
  "invitation": "Entra en mi sala de Tolka con el código {{code}}",
  "shareCode": "Compartir el código",
  "noCaptions": "Todo lo que se diga aparecerá en {{language}}.",
  "showNewest": "Ver lo más reciente",
  "you": "Tú",
  "host": "Anfitrión",
  "speaking": "Hablando",
  "participants": "Participantes",
  "participantCount_one": "{{count}} participante",
  "participantCount_other": "{{count}} participantes",
  "message": "Mensaje",
  "typeIn": "Escribe en {{language}}",
  "listening": "Escuchando…",
  "send": "Enviar",
  "speak": "Hablar",
  "stopSpeaking": "Dejar de hablar",
  "typeOnly": "No hay reconocimiento de voz en {{language}}; puedes escribir.",
  "microphoneDenied": "Permite el micrófono para hablar. Puedes seguir escribiendo.",
  "lock": "Cerrar la sala",
  "lockHint": "No puede entrar nadie nuevo",
  "leave": {
    "title": "¿Salir de la sala?",
    "message": "La transcripción hasta ahora se guarda en tu historial.",
    "confirm": "Salir"
  },
  "remove": {
    "action": "Expulsar a {{name}}",
    "title": "¿Expulsar a {{name}}?",
    "message": "No podrá volver a entrar en esta sala.",
    "confirm": "Expulsar"
  },
  "end": {
    "action": "Finalizar la sala para todos",
    "title": "¿Finalizar la sala?",
    "message": "Todos conservan la transcripción y el código deja de funcionar.",
    "confirm": "Finalizar"
  },
  "joinFailed": "No se pudo entrar en la sala",
  "exits": {
    "room_left": {
      "title": "Has salido de la sala",
      "message": "Puedes volver hasta que el anfitrión la finalice."
    },
    "room_ended": {
      "title": "La sala ha finalizado",
      "message": "Para reuniros de nuevo, crea una sala o pide otro código."
    },
    "room_locked": {
      "title": "La sala está cerrada",
      "message": "Pide al anfitrión que la abra y vuelve a intentarlo."
    },
    "room_full": {
      "title": "La sala está llena",
      "message": "Vuelve a intentarlo cuando salga alguien."
    },
    "room_moved": {
      "title": "Has entrado en otro dispositivo",
      "message": "Vuelve a entrar para seguir en este."
    },
    "room_not_found": {
      "title": "Ninguna sala tiene este código",
      "message": "Comprueba el código con el anfitrión."
    },
    "room_removed": {
      "title": "El anfitrión te ha expulsado",
      "message": "No puedes volver a entrar en esta sala."
    }
  },
  "errors": {
    "room_ended": "La sala ha finalizado.",
    "not_room_host": "Solo puede hacerlo el anfitrión."
  }
};
