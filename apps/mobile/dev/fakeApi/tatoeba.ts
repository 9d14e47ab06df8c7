import type { IncomingMessage, ServerResponse } from 'node:http';

const SENTENCE_PAIRS: Record<string, string>[] = [
  { eng: 'Good morning, everyone.', spa: 'Buenos días a todos.' },
  { eng: 'She said good morning and left.', spa: 'Dijo buenos días y se fue.' },
  { eng: 'Thank you for your help.', spa: 'Gracias por tu ayuda.' },
  { eng: 'Hello, is the pharmacy open?', spa: 'Hola, ¿está abierta la farmacia?' },
];

/** Answers `GET /en/api_v0/search`. Tatoeba sends no CORS header, so a browser cannot call it. */
export function handleTatoebaSearch(request: IncomingMessage, response: ServerResponse): void {
  const parameters = new URL(request.url ?? '', 'http://127.0.0.1').searchParams;
  const from = parameters.get('from') ?? '';
  const to = parameters.get('to') ?? '';
  const phrase = (parameters.get('query') ?? '').replaceAll('"', '').toLowerCase();

  const results = SENTENCE_PAIRS.filter(
    pair => pair[to] && pair[from]?.toLowerCase().includes(phrase)
  ).map((pair, index) => ({
    id: 2 * index,
    text: pair[from],
    lang: from,
    correctness: 0,
    license: 'CC BY 2.0 FR',
    user: { username: 'sample' },
    translations: [[{ id: 2 * index + 1, text: pair[to], lang: to, correctness: 0 }], []],
  }));
  response.setHeader('Content-Type', 'application/json');
  response.end(JSON.stringify({ paging: null, results }));
}
