import { v4 as generateUuid } from 'uuid';

import { getErrorCode } from '../api/errors';
import type { SecureStorage } from '../native/secureStorage';
import type { Client } from '../protocol/client';
import { listConversations, listMessages, publishDeviceKey } from '../protocol/sdk.gen';
import type { MessageView, Receipt } from '../protocol/types.gen';
import {
  zContactsChanged,
  zConversationsChanged,
  zMessageView,
  zReceipt,
} from '../protocol/zod.gen';
import type { Realtime } from '../realtime/realtime';
import type { Cache } from '../state/storage';
import { DeviceKeyStore } from './deviceKeyStore';
import { createKeyBundle, eraseRetiredKeys, rotateReceivingKey } from './encryption/deviceKeys';
import { createPayload } from './encryption/envelope';
import { appendMessage, decryptMessage, decryptMessages } from './incoming';
import { enqueueEntry, requeueEntry } from './outbox';
import { applyProgress, buildReceipt, markRead } from './receipts';
import { RetryingTask } from './retryingTask';
import { drainOutbox } from './sender';
import { ThreadStore } from './threadStore';

interface MessengerOptions {
  userId: string;
  cache: Cache;
  secrets: SecureStorage;
  realtime: Realtime;
  client: Client;
  getTime(): number;
}

/** Keeps one device's threads synchronized with the server, and sends its outbox. */
export class Messenger {
  readonly store: ThreadStore;

  private readonly keyStore: DeviceKeyStore;
  private readonly syncTask = new RetryingTask(() => this.runSync());
  private readonly threadTasks = new Map<string, Record<'outbox' | 'receipt', RetryingTask>>();
  private readonly unsubscribers: (() => void)[];
  private publishedKey: string | null = null;
  private isClosed = false;

  constructor(private readonly options: MessengerOptions) {
    const { cache, secrets, realtime } = options;
    this.store = new ThreadStore(cache);
    this.keyStore = new DeviceKeyStore(secrets);
    const requestSync = () => void this.syncTask.run();
    this.unsubscribers = [
      realtime.subscribe('msg:new', zMessageView, message => {
        // A failed synchronization has scheduled its own retry.
        this.receiveMessage(message).catch(() => {});
      }),
      realtime.subscribe('msg:receipt', zReceipt, receipt => this.receiveReceipt(receipt)),
      realtime.subscribe('conversations:changed', zConversationsChanged, requestSync),
      realtime.subscribe('contacts:changed', zContactsChanged, requestSync),
      realtime.subscribeToConnection(isConnected => {
        this.publishedKey = null;
        if (isConnected) {
          requestSync();
        }
      }),
    ];
    requestSync();
  }

  close(): void {
    this.isClosed = true;
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    this.syncTask.stop();
    this.threadTasks.forEach(tasks => Object.values(tasks).forEach(task => task.stop()));
    this.store.close();
  }

  /** Available once the threads have loaded. */
  getIdentityKey(): string {
    return this.keyStore.getKeys().identity.publicKey;
  }

  /** Synchronizes without waiting for the backoff delay, and reports the attempt as pending. */
  retrySync(): void {
    this.store.state.setState({ syncStatus: 'pending' });
    void this.syncTask.run();
  }

  /** Resolves once the threads match the server as of this call, or at once while disconnected. */
  private async synchronize(): Promise<void> {
    if (!(await this.syncTask.run())) {
      throw new Error('Synchronizing the conversations failed');
    }
  }

  /** Resolves once the message is in the stored outbox. */
  async sendText(conversationId: string, text: string): Promise<void> {
    const entry = {
      id: generateUuid(),
      payload: createPayload(text),
      createdAt: new Date(this.options.getTime()).toISOString(),
      status: 'queued' as const,
    };
    this.store.update(conversationId, thread => enqueueEntry(thread, entry));
    this.pushChanges(conversationId);
    await this.store.flush();
  }

  retryEntry(conversationId: string, entryId: string): void {
    this.store.update(conversationId, thread => requeueEntry(thread, entryId));
    this.pushChanges(conversationId);
  }

  markRead(conversationId: string): void {
    this.store.update(conversationId, markRead);
    this.pushChanges(conversationId);
  }

  private async runSync(): Promise<void> {
    const { state } = this.store;
    try {
      if (!state.getState().isLoaded) {
        await this.keyStore.load(this.options.getTime());
        await this.store.load();
      }
      if (this.options.realtime.isConnected()) {
        await this.publishKey();
        await this.pullConversations();
        state.setState({ syncStatus: 'done' });
      }
    } catch (error) {
      state.setState({ syncStatus: 'failed' });
      throw error;
    }
  }

  private async publishKey(): Promise<void> {
    const { userId, client, getTime } = this.options;
    const keys = rotateReceivingKey(this.keyStore.getKeys(), getTime());
    await this.keyStore.setKeys(keys);
    if (this.publishedKey !== keys.current.publicKey) {
      await publishDeviceKey({ client, body: createKeyBundle(userId, keys) });
      this.publishedKey = keys.current.publicKey;
    }
  }

  private async pullConversations(): Promise<void> {
    const { client, getTime } = this.options;
    const knownConversations = this.store.listThreads().map(thread => thread.conversation);
    const { items } = (await listConversations({ client })).data;
    // The server omits a conversation whose other member has deleted their account.
    const closedConversations = knownConversations
      .filter(known => !items.some(item => item.id === known.id))
      .map(known => ({
        ...known,
        isReachable: false,
        lastSequence: this.store.getThread(known.id).cursor,
      }));
    const conversations = [...items, ...closedConversations];
    conversations.forEach(item => this.store.setConversation(item));

    for (const { id, lastSequence } of conversations) {
      if (lastSequence > this.store.getThread(id).cursor) {
        await this.pullMessages(id);
      }
      this.pushChanges(id);
    }
    await this.store.flush();
    await this.keyStore.setKeys(eraseRetiredKeys(this.keyStore.getKeys(), getTime()));
  }

  private async pullMessages(conversationId: string): Promise<void> {
    let hasMore = true;
    while (hasMore && !this.isClosed) {
      const { data: batch } = await listMessages({
        client: this.options.client,
        path: { conversation_id: conversationId },
        query: { after: this.store.getThread(conversationId).cursor },
      });
      const received = await decryptMessages(batch.items, this.keyStore.getKeys());
      this.store.update(conversationId, thread => received.reduce(appendMessage, thread));
      hasMore = batch.hasMore;
    }
  }

  private async receiveMessage(message: MessageView): Promise<void> {
    const { conversationId, sequence } = message;
    if (!this.store.findThread(conversationId)) {
      return this.synchronize();
    }
    const received = await decryptMessage(message, this.keyStore.getKeys());
    if (sequence > this.store.getThread(conversationId).cursor + 1) {
      return this.synchronize();
    }
    this.store.update(conversationId, thread => appendMessage(thread, received));
    this.pushChanges(conversationId);
  }

  private receiveReceipt(receipt: Receipt): void {
    if (this.store.findThread(receipt.conversationId)) {
      this.store.update(receipt.conversationId, thread => applyProgress(thread, receipt));
      this.pushChanges(receipt.conversationId);
    }
  }

  private async sendReceipt(conversationId: string): Promise<void> {
    const { realtime } = this.options;
    const request = buildReceipt(this.store.getThread(conversationId));
    if (!request || !realtime.isConnected()) {
      return;
    }
    // Delivered means stored on this device.
    await this.store.flush();
    try {
      const receipt = await realtime.request('msg:acknowledge', request, zReceipt);
      this.store.update(conversationId, thread => applyProgress(thread, receipt));
    } catch (error) {
      // A closed conversation accepts no receipt, so a retry would fail forever.
      if (getErrorCode(error) !== 'not_found') {
        throw error;
      }
    }
  }

  /** Sends whatever the server lacks for one conversation: queued messages and a receipt. */
  private pushChanges(conversationId: string): void {
    if (this.isClosed) {
      return;
    }
    const tasks = this.threadTasks.get(conversationId) ?? {
      outbox: new RetryingTask(() => this.sendOutbox(conversationId)),
      receipt: new RetryingTask(() => this.sendReceipt(conversationId)),
    };
    this.threadTasks.set(conversationId, tasks);
    void tasks.outbox.run();
    void tasks.receipt.run();
  }

  private sendOutbox(conversationId: string): Promise<void> {
    return drainOutbox(
      {
        ...this.options,
        store: this.store,
        keyStore: this.keyStore,
        receiveMessage: message => this.receiveMessage(message),
        refreshDevices: () => {
          // The server may have withdrawn this device's own key.
          this.publishedKey = null;
          return this.synchronize();
        },
      },
      conversationId
    );
  }
}
