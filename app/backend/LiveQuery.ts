import { createStore } from 'zustand/vanilla';

import type { QueryObserver } from './backend';
import { SECOND_MS } from '../../domain/time';
import type { Unsubscribe } from '../device/device';

const INITIAL_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

export interface LiveResult<Document> {
  /** `undefined` until the cache or the server has answered. */
  documents?: Document[];
  /** False while `documents` comes from the cache or from a subscription that has ended. */
  isLive: boolean;
  error?: Error;
}

interface QuerySource<Document> {
  subscribe(observer: QueryObserver<Document>): Unsubscribe;
  readCache(): Promise<Document[] | undefined>;
  writeCache(): void;
}

/** One subscription shared by all its readers. It starts from the cache and survives errors. */
export class LiveQuery<Document> {
  readonly store = createStore<LiveResult<Document>>(() => ({ isLive: false }));
  private readerCount = 0;
  private retryDelayMs = INITIAL_RETRY_DELAY_MS;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private unsubscribe?: Unsubscribe;

  constructor(private readonly source: QuerySource<Document>) {}

  /** Keeps the subscription open until the returned function is called. */
  addReader(): Unsubscribe {
    this.readerCount += 1;
    if (this.readerCount === 1) {
      void this.loadCache();
      this.openSubscription();
    }
    return () => {
      this.readerCount -= 1;
      if (this.readerCount > 0) return;
      this.closeSubscription();
      this.store.setState({ isLive: false, error: undefined });
    };
  }

  openSubscription(): void {
    this.closeSubscription();
    this.unsubscribe = this.source.subscribe({
      onDocuments: (documents) => {
        this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
        this.store.setState({ documents, isLive: true, error: undefined });
        this.source.writeCache();
      },
      // A Firestore listener that has failed never resumes by itself.
      onError: (error) => {
        this.store.setState({ isLive: false, error });
        this.retryTimer = setTimeout(() => this.openSubscription(), this.retryDelayMs);
        this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      },
    });
  }

  clearDocuments(): void {
    this.store.setState({ documents: undefined, isLive: false });
  }

  private closeSubscription(): void {
    clearTimeout(this.retryTimer);
    this.unsubscribe?.();
    this.unsubscribe = undefined;
  }

  private async loadCache(): Promise<void> {
    const documents = await this.source.readCache();
    if (documents && !this.store.getState().documents) this.store.setState({ documents });
  }
}
