import { z } from 'zod';

import { DOCUMENT_SCHEMAS, type Backend, type DocumentByQuery, type QueryName } from './backend';
import { coalesceCalls } from './coalesceCalls';
import { LiveQuery } from './LiveQuery';
import type { KeyValueStorage } from '../device/device';
import { listKeys, readJson, writeJson } from '../storage/jsonStorage';

export function isPositionQuery(queryName: string): boolean {
  return queryName === 'fixes' || queryName === 'etas';
}

/** The app's live queries, each with its last result cached on the phone. */
export class LiveData {
  private readonly queryByKey = new Map<string, LiveQuery<unknown>>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly backend: Backend,
  ) {}

  getQuery<Name extends QueryName>(name: Name, scopeId: string): LiveQuery<DocumentByQuery[Name]> {
    const key = `cache/${name}/${scopeId}`;
    if (!this.queryByKey.has(key)) {
      const query: LiveQuery<unknown> = new LiveQuery<unknown>({
        subscribe: (observer) => this.backend.subscribeToQuery(name, scopeId, observer),
        readCache: () => readJson(this.storage, key, z.array(DOCUMENT_SCHEMAS[name])),
        // It stores the documents as they are when it runs, so it cannot undo an erasure.
        writeCache: coalesceCalls(() =>
          writeJson(this.storage, key, query.store.getState().documents),
        ),
      });
      this.queryByKey.set(key, query);
    }
    return this.queryByKey.get(key) as LiveQuery<DocumentByQuery[Name]>;
  }

  /** Erases the matching results from memory and storage. */
  async eraseResults(isObsolete: (queryName: string, scopeId: string) => boolean): Promise<void> {
    const keys = new Set([...this.queryByKey.keys(), ...(await listKeys(this.storage))]);
    for (const key of keys) {
      const [directory, queryName = '', scopeId = ''] = key.split('/');
      if (directory !== 'cache' || !isObsolete(queryName, scopeId)) continue;
      this.queryByKey.get(key)?.clearDocuments();
      await writeJson(this.storage, key, undefined);
    }
  }
}
