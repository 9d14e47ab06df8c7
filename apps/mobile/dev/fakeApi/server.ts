import { createServer } from 'node:http';
import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { Server } from 'socket.io';

export interface FakeRequest {
  /** Method and path, such as `GET /me`. */
  route: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  /** Parsed when it is JSON, else text. */
  body: unknown;
}

export interface FakeResponse {
  status?: number;
  /** Sent as JSON, or as is when it is a `Uint8Array`. */
  body?: unknown;
  /** `hang` never responds. `reset` drops the connection, as an unreachable server does. */
  failure?: 'hang' | 'reset';
}

export type RouteHandler =
  FakeResponse | ((request: FakeRequest) => FakeResponse | Promise<FakeResponse>);

/** Returns the ack: `{data}` or `{error: {code, message}}`. */
export type EventHandler = (payload: never) => unknown;

export type FakeApi = Awaited<ReturnType<typeof startFakeApi>>;

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': 'authorization, content-type',
  'access-control-allow-methods': '*',
};

export function createErrorResponse(status: number, code: string): FakeResponse {
  return { status, body: { code, message: code } };
}

async function readRequest(message: IncomingMessage): Promise<FakeRequest> {
  const url = new URL(message.url ?? '/', 'http://127.0.0.1');
  const body = await text(message);
  return {
    route: `${message.method} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    headers: message.headers,
    body: body && message.headers['content-type']?.includes('json') ? JSON.parse(body) : body,
  };
}

function writeResponse(response: ServerResponse, { status = 200, body, failure }: FakeResponse) {
  if (failure === 'reset') {
    response.destroy();
  } else if (failure !== 'hang') {
    const isBinary = ArrayBuffer.isView(body);
    response
      .writeHead(status, {
        ...CORS_HEADERS,
        'content-type': isBinary ? 'application/octet-stream' : 'application/json',
      })
      .end(isBinary ? body : JSON.stringify(body));
  }
}

/** Starts a loopback HTTP and Socket.IO server that responds as it is told to. */
export async function startFakeApi(routes: Record<string, RouteHandler> = {}, port = 0) {
  const routeHandlers = new Map(Object.entries(routes));
  const eventHandlers = new Map<string, EventHandler>();
  const requests: FakeRequest[] = [];
  const events: { name: string; payload: unknown }[] = [];

  const httpServer = createServer(async (message, response) => {
    if (message.method === 'OPTIONS') {
      return writeResponse(response, { status: 204 });
    }
    const request = await readRequest(message).catch(() => null);
    if (!request) {
      return writeResponse(response, createErrorResponse(400, 'invalid_request'));
    }
    requests.push(request);
    const handler = routeHandlers.get(request.route) ?? createErrorResponse(404, 'not_found');
    writeResponse(response, typeof handler === 'function' ? await handler(request) : handler);
  });

  const socketServer = new Server(httpServer, { serveClient: false });
  socketServer.on('connection', socket =>
    socket.onAny(async (name: string, payload: unknown, sendAck?: (ack: unknown) => void) => {
      events.push({ name, payload });
      const handler = eventHandlers.get(name);
      const ack = handler ? await handler(payload as never) : { data: null };
      sendAck?.(ack);
    })
  );
  await new Promise<void>(resolve => httpServer.listen(port, '127.0.0.1', resolve));

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    socketServer,
    setRoute: (route: string, handler: RouteHandler) => void routeHandlers.set(route, handler),
    setEventHandler: (name: string, handler: EventHandler) => void eventHandlers.set(name, handler),
    getRequests: (route: string) => requests.filter(request => request.route === route),
    getEventPayloads: (name: string) =>
      events.filter(event => event.name === name).map(event => event.payload),
    emit: (name: string, payload: unknown) => void socketServer.emit(name, payload),
    async close() {
      const closing = socketServer.close();
      httpServer.closeAllConnections();
      await closing;
    },
  };
}
