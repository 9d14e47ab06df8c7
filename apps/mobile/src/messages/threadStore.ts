import { createStore } from 'zustand';

import type { ConversationView } from '../protocol/types.gen';
import type { Cache } from '../state/storage';
import { applyConversation, createThread } from './conversation';
import { RetryingTask } from './retryingTask';
import type { Thread } from './thread';
import { readMessages, readThread, readThreadRecords, writeThread } from './threadCache';

export interface ThreadsState {
  threads: Record<string, Thread>;
  isLoaded: boolean;
  syncStatus: 'pending' | 'done' | 'failed';
}

/** Holds the threads in memory and writes every change through to the encrypted cache. */
export class ThreadStore {
  readonly state = createStore<ThreadsState>(() => ({
    threads: {},
    isLoaded: false,
    syncStatus: 'pending',
  }));

  private readonly writtenThreads = new Map<string, Thread>();
  private readonly writeTask = new RetryingTask(() => this.writeChanges());

  constructor(private readonly cache: Cache) {}

  async load(): Promise<void> {
    for (const record of await readThreadRecords(this.cache)) {
      this.writtenThreads.set(record.conversation.id, await readThread(this.cache, record));
    }
    this.state.setState({ threads: Object.fromEntries(this.writtenThreads), isLoaded: true });
  }

  close(): void {
    void this.writeTask.run().then(() => this.writeTask.stop());
  }

  listThreads(): Thread[] {
    return Object.values(this.state.getState().threads);
  }

  findThread(conversationId: string): Thread | undefined {
    return this.state.getState().threads[conversationId];
  }

  getThread(conversationId: string): Thread {
    const thread = this.findThread(conversationId);
    if (!thread) {
      throw new Error(`No thread has conversationId ${conversationId}`);
    }
    return thread;
  }

  update(conversationId: string, reduce: (thread: Thread) => Thread): void {
    this.setThread(reduce(this.getThread(conversationId)));
  }

  setConversation(conversation: ConversationView): void {
    if (!this.state.getState().isLoaded) {
      throw new Error('setConversation before load would overwrite the cached thread');
    }
    const thread = this.findThread(conversation.id);
    this.setThread(thread ? applyConversation(thread, conversation) : createThread(conversation));
  }

  /** Resolves once every earlier update is in the cache. */
  async flush(): Promise<void> {
    if (!(await this.writeTask.run())) {
      throw new Error('Writing the threads to the cache failed');
    }
  }

  async loadPreviousPage(conversationId: string): Promise<void> {
    const record = this.getThread(conversationId);
    const pageIndex = record.firstLoadedPage - 1;
    if (pageIndex < 0) {
      return;
    }
    const page = await readMessages(this.cache, record, pageIndex, pageIndex);
    this.update(conversationId, thread =>
      thread.firstLoadedPage === pageIndex + 1
        ? { ...thread, firstLoadedPage: pageIndex, messages: [...page, ...thread.messages] }
        : thread
    );
  }

  private setThread(thread: Thread): void {
    const { id } = thread.conversation;
    if (thread !== this.findThread(id)) {
      this.state.setState(({ threads }) => ({ threads: { ...threads, [id]: thread } }));
      void this.writeTask.run();
    }
  }

  private async writeChanges(): Promise<void> {
    for (const thread of this.listThreads()) {
      const previous = this.writtenThreads.get(thread.conversation.id);
      if (thread !== previous) {
        await writeThread(this.cache, thread, previous);
        this.writtenThreads.set(thread.conversation.id, thread);
      }
    }
  }
}
