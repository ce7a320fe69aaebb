import MiniSearch from 'minisearch';

import type { Place } from '../../../domain/place';
import { getNameTerms } from './searchTerms';

const MIN_TYPO_TERM_LENGTH = 4;
const MIN_TWO_EDIT_TERM_LENGTH = 7;

function getMaxEditDistance(term: string): number | false {
  if (term.length < MIN_TYPO_TERM_LENGTH || /\d/.test(term)) return false;
  return term.length < MIN_TWO_EDIT_TERM_LENGTH ? 1 : 2;
}

function hasPrefix(terms: string[], prefix: string): boolean {
  return terms.some((term) => term.startsWith(prefix));
}

/** Finds the items that match every term of a query, in any order. */
export class TextIndex<Item extends { place: Place }> {
  private readonly termLists: string[][];
  private readonly termsByAddress = new Map<string, string[]>();
  private readonly miniSearch = new MiniSearch<{ id: number; text: string }>({
    fields: ['text'],
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
    // A single letter is a prefix in a third of all names, so it matches only a name's initial.
    searchOptions: { combineWith: 'AND', prefix: (term) => term.length > 1 },
  });

  constructor(
    private readonly items: Item[],
    getTerms: (item: Item) => string[],
  ) {
    this.termLists = items.map(getTerms);
    this.miniSearch.addAll(
      this.termLists.map((terms, id) => ({ id, text: [terms[0]?.[0], ...terms].join(' ') })),
    );
  }

  /** Each query term is a prefix of one of the item's terms. */
  findByPrefix(queryTerms: string[]): Item[] {
    // Looking up only the longest term avoids scoring every name that contains "de" or "la".
    const longestTerm = queryTerms.reduce((longest, term) =>
      term.length > longest.length ? term : longest,
    );
    return this.findItems(longestTerm, (id) =>
      queryTerms.every((term) => hasPrefix(this.termLists[id]!, term)),
    );
  }

  /** Terms after the first may match the address instead, as in "pharmacy rivera". */
  findWithAddress([firstTerm = '', ...otherTerms]: string[]): Item[] {
    return this.findItems(firstTerm, (id) =>
      otherTerms.every(
        (term) => hasPrefix(this.termLists[id]!, term) || hasPrefix(this.getAddressTerms(id), term),
      ),
    );
  }

  findWithTypos(queryTerms: string[]): Item[] {
    const fuzzyTerms = queryTerms.filter(getMaxEditDistance);
    const exactTerms = queryTerms.filter((term) => !fuzzyTerms.includes(term));
    return this.findItems(
      fuzzyTerms.join(' '),
      (id) => exactTerms.every((term) => hasPrefix(this.termLists[id]!, term)),
      getMaxEditDistance,
    );
  }

  private findItems(
    query: string,
    isMatch: (id: number) => boolean,
    fuzzy?: typeof getMaxEditDistance,
  ): Item[] {
    return (
      this.miniSearch
        // Unlike `filter`, a boost of zero discards a document before it is scored.
        .search(query, { fuzzy, boostDocument: (id) => Number(isMatch(id)) })
        .map(({ id }) => this.items[id]!)
    );
  }

  private getAddressTerms(id: number): string[] {
    const { address } = this.items[id]!.place;
    const terms = this.termsByAddress.get(address) ?? getNameTerms(address);
    this.termsByAddress.set(address, terms);
    return terms;
  }
}
