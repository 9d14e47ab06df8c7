import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { exportEncryptedMessages } from '../apps/mobile/src/messages/exportMessages';
import { DATABASE_URL } from './environment';
import { test as base, expect, type TestAccount } from './fixtures';
import { startApiProcess } from './support/apiProcess';
import { startHeadlessDevice } from './support/headlessDevice';
import { linkContacts } from './support/messaging';

const REDIS_URL = process.env.REDIS_URL ?? 'redis://localhost';
const MESSAGES_PER_SENDER = 500;
const MESSAGES_PER_DISCONNECT = 60;
const DELIVERY_TIMEOUT_MS = 400_000;

type Member = TestAccount & ReturnType<typeof startHeadlessDevice>;

interface EncryptedConversation {
  id: string;
  server: Awaited<ReturnType<typeof startApiProcess>>;
  ana: Member;
  luis: Member;
}

const test = base.extend<{ conversation: EncryptedConversation }>({
  async conversation({ createAccount }, use) {
    const server = await startApiProcess();
    const first = await createAccount({ accountType: 'healthcare' });
    const second = await createAccount({ language: 'es' });
    await linkContacts(first, second);
    const response = await first.api.post('/conversations', { data: { peerId: second.id } });
    const { id } = await response.json();
    const ana = { ...first, ...startHeadlessDevice(server.url, first) };
    const luis = { ...second, ...startHeadlessDevice(server.url, second) };
    for (const member of [ana, luis]) {
      await expect.poll(() => member.getMessenger().store.findThread(id)).toBeDefined();
    }
    await use({ id, server, ana, luis });
    ana.stopApp();
    luis.stopApp();
    await server.stop();
  },
});

function listTexts(sender: Member): string[] {
  return Array.from({ length: MESSAGES_PER_SENDER }, (_, index) => `${sender.email} ${index}`);
}

test('1,000 messages survive disconnects and restarts, once each and in order', async ({
  conversation: { id, server, ana, luis },
}) => {
  test.setTimeout(DELIVERY_TIMEOUT_MS);
  const members = [ana, luis];
  const messageCount = members.length * MESSAGES_PER_SENDER;
  const waitForCursor = (member: Member, cursor: number) =>
    expect
      .poll(() => member.getMessenger().store.findThread(id)?.cursor ?? 0, {
        timeout: DELIVERY_TIMEOUT_MS,
        intervals: [10],
      })
      .toBeGreaterThanOrEqual(cursor);

  await Promise.all(
    members.flatMap(member =>
      listTexts(member).map(text => member.getMessenger().sendText(id, text))
    )
  );
  for (let round = 1; round * MESSAGES_PER_DISCONNECT < messageCount; round += 1) {
    await waitForCursor(luis, round * MESSAGES_PER_DISCONNECT);
    if (round === 4) {
      await ana.restartApp();
    } else if (round === 8) {
      await server.restart();
    } else {
      server.dropConnections();
    }
  }

  for (const reader of members) {
    await waitForCursor(reader, messageCount);
    await reader.getMessenger().store.flush();
    const stored = await exportEncryptedMessages(reader.cache);
    for (const sender of members) {
      const received = stored.filter(message => message.senderEmail === sender.email);
      expect(received.map(message => message.text)).toEqual(listTexts(sender));
    }
  }
  expect((await (await ana.api.get('/conversations')).json()).items).toMatchObject([
    { lastSequence: messageCount },
  ]);
});

test('an encrypted and translated message leaves no text in the database, Redis or the log', async ({
  conversation: { id, server, ana, luis },
}) => {
  const marker = randomUUID().replaceAll('-', '');
  const monitor = spawn('redis-cli', ['-u', REDIS_URL, 'monitor']);
  let redisCommands = '';
  monitor.stdout.on('data', chunk => (redisCommands += chunk));
  try {
    await expect.poll(() => redisCommands).toContain('OK');
    await luis.getMessenger().sendText(id, `Mi hermano vive en una casa grande: ${marker}`);
    const getMessage = () => ana.getMessenger().store.getThread(id).messages[0];
    await expect.poll(getMessage).toMatchObject({ content: { kind: 'decrypted' } });
    const { id: messageId, content } = getMessage()!;
    const response = await fetch(`${server.url}/messages/${messageId}/translation`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${ana.accessToken}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ targetLang: 'en', decrypted: content }),
    });
    expect(await response.text()).toContain('brother');

    const sources = {
      // What the server can read of its rows, once it has removed its own encryption at rest.
      rows: await (await ana.api.get(`/conversations/${id}/messages`)).text(),
      dump: execFileSync('pg_dump', [DATABASE_URL], { encoding: 'utf8', maxBuffer: Infinity }),
    };
    await expect.poll(() => redisCommands.includes(messageId)).toBe(true);
    expect(Object.values(sources).every(source => source.includes(messageId))).toBe(true);
    const everything = [...Object.values(sources), redisCommands, server.getLog()].join();
    expect(everything.includes(marker)).toBe(false);
    expect(everything.includes(Buffer.from(marker).toString('hex'))).toBe(false);
  } finally {
    monitor.kill();
  }
});
