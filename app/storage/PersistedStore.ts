import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readJson, writeJson } from './jsonStorage';
import type { KeyValueStorage } from '../device/device';

/** Observable state that survives a restart. Await `restored` before reading or changing it. */
export class PersistedStore<State extends object> {
  readonly store: StoreApi<State>;
  readonly restored: Promise<void>;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    schema: z.ZodType<State>,
    initialState: State,
  ) {
    this.store = createStore(() => initialState);
    this.restored = readJson(storage, key, schema).then((storedState) => {
      if (storedState) this.store.setState(storedState);
    });
  }

  get state(): State {
    return this.store.getState();
  }

  /** Applies `changes` at once and resolves when they are stored. */
  updateState(changes: Partial<State>): Promise<void> {
    this.store.setState(changes);
    return writeJson(this.storage, this.key, this.state);
  }

  resetState(): Promise<void> {
    this.store.setState(this.store.getInitialState(), true);
    return writeJson(this.storage, this.key, undefined);
  }
}
