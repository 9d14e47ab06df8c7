from tolka.assistant.schemas import ReplyDelta, ReplyView
from tolka.realtime.event_table import EventTable

events = EventTable({"assistant:delta": ReplyDelta, "assistant:reply": ReplyView})
