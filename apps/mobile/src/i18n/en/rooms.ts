export const rooms = {
  "title": "Rooms",
  "summary": "Group meetings, each in their own language",
  "introduction": "Everyone speaks or types in their own language, and reads everyone else in it too.",
  "code": "Room code",
  "codePlaceholder": "ABC 234",
  "codeIncomplete": "A room code has six letters and numbers.",
  "join": "Join room",
  "create": "Create a room",
  "rejoin": "Rejoin",
  "yourRooms": "Your rooms",
  "roomTitle": "Room {{code}}",
  "status": {
    "open": "Waiting for others",
    "live": "Live",
    "locked": "Locked",
    "ended": "Ended"
  },
  "reconnecting": "Reconnecting…",
  "invitationHint": "Others join with this code in Tolka.",
  "invitation": "Join my room in Tolka with the code {{code}}",
  "shareCode": "Share code",
  "noCaptions": "Everything said here will appear in {{language}}.",
  "showNewest": "Show the newest captions",
  "you": "You",
  "host": "Host",
  "speaking": "Speaking",
  "participants": "Participants",
  "participantCount_one": "{{count}} participant",
  "participantCount_other": "{{count}} participants",
  "message": "Message",
  "typeIn": "Type in {{language}}",
  "listening": "Listening…",
  "send": "Send",
  "speak": "Speak",
  "stopSpeaking": "Stop speaking",
  "typeOnly": "Speech isn’t available in {{language}}, so type instead.",
  "microphoneDenied": "Allow the microphone to speak. You can still type.",
  "lock": "Lock room",
  "lockHint": "No one new can join",
  "leave": {
    "title": "Leave this room?",
    "message": "The transcript so far is saved to your History.",
    "confirm": "Leave"
  },
  "remove": {
    "action": "Remove {{name}}",
    "title": "Remove {{name}}?",
    "message": "They won’t be able to join this room again.",
    "confirm": "Remove"
  },
  "end": {
    "action": "End room for everyone",
    "title": "End this room?",
    "message": "Everyone keeps the transcript, and the code stops working.",
    "confirm": "End room"
  },
  "joinFailed": "Couldn’t join the room",
  "exits": {
    "room_left": {
      "title": "You left the room",
      "message": "You can rejoin until the host ends it."
    },
    "room_ended": {
      "title": "This room has ended",
      "message": "To meet again, create a room or ask for a new code."
    },
    "room_locked": {
      "title": "This room is locked",
      "message": "Ask the host to unlock it, then try again."
    },
    "room_full": {
      "title": "This room is full",
      "message": "Try again when someone has left."
    },
    "room_moved": {
      "title": "You joined on another device",
      "message": "Rejoin to continue on this one."
    },
    "room_not_found": {
      "title": "No room has this code",
      "message": "Check the code with the host and try again."
    },
    "room_removed": {
      "title": "The host removed you",
      "message": "You can’t rejoin this room."
    }
  },
  "errors": {
    "room_ended": "This room has ended.",
    "not_room_host": "Only the host can do that."
  }
};
