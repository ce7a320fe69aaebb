import SearchableMap from 'minisearch/SearchableMap';

import type { SearchEntry } from './placeData';
import { getNameTerms } from './searchTerms';

const MIN_TYPO_TERM_LENGTH = 4;
const MIN_TWO_EDIT_TERM_LENGTH = 7;

/** Every way to swap two adjacent letters, a common typo that costs two Levenshtein edits. */
function listTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_, index) => term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2),
  );
}

/**
 * Finds the items that match every term of a query, in any order. Results are ordered by distance
 * later, so this uses MiniSearch's radix tree without its relevance scoring.
 */
export class TextIndex<Item extends SearchEntry> {
  private readonly itemIdsByTerm = new SearchableMap<number[]>();
  private readonly termsByAddress = new Map<string, string[]>();

  constructor(private readonly items: Item[]) {
    items.forEach((item, itemId) => {
      for (const term of item.terms.split(' '))
        this.itemIdsByTerm.fetch(term, () => []).push(itemId);
    });
  }

  /** Each query term is a prefix of one of the item's terms. */
  findByPrefix(queryTerms: string[]): Item[] {
    return this.intersectPostings(queryTerms.map((term) => this.getPrefixPostings(term)));
  }

  /** Terms after the first may match the address instead, as in "pharmacy rivera". */
  findWithAddress([firstTerm = '', ...otherTerms]: string[]): Item[] {
    let items = this.findByPrefix([firstTerm]);
    for (const term of new Set(otherTerms)) {
      if (items.length === 0) break;
      const nameMatches = new Set(this.findByPrefix([firstTerm, term]));
      items = items.filter((item) => nameMatches.has(item) || this.hasAddressPrefix(item, term));
    }
    return items;
  }

  findWithTypos(queryTerms: string[]): Item[] {
    return this.intersectPostings(
      queryTerms.map((term) => [...this.getPrefixPostings(term), ...this.getTypoPostings(term)]),
    );
  }

  private getPrefixPostings(prefix: string): number[][] {
    return [...this.itemIdsByTerm.atPrefix(prefix).values()];
  }

  private getTypoPostings(term: string): number[][] {
    if (term.length < MIN_TYPO_TERM_LENGTH || /\d/.test(term)) return [];
    const maxEditDistance = term.length < MIN_TWO_EDIT_TERM_LENGTH ? 1 : 2;
    return [
      ...[...this.itemIdsByTerm.fuzzyGet(term, maxEditDistance).values()].map(
        ([itemIds]) => itemIds,
      ),
      ...listTranspositions(term).map((variant) => this.itemIdsByTerm.get(variant) ?? []),
    ];
  }

  /** The items that occur in at least one posting list of every query term. */
  private intersectPostings(postingsByQueryTerm: number[][][]): Item[] {
    const matchedTermCounts = new Uint8Array(this.items.length);
    const matches: Item[] = [];
    postingsByQueryTerm.forEach((postings, termIndex) => {
      for (const itemIds of postings) {
        for (const itemId of itemIds) {
          if (matchedTermCounts[itemId] !== termIndex) continue;
          matchedTermCounts[itemId] = termIndex + 1;
          if (termIndex + 1 === postingsByQueryTerm.length) matches.push(this.items[itemId]!);
        }
      }
    });
    return matches;
  }

  private hasAddressPrefix({ place: { address } }: Item, prefix: string): boolean {
    const terms = this.termsByAddress.get(address) ?? getNameTerms(address);
    this.termsByAddress.set(address, terms);
    return terms.some((term) => term.startsWith(prefix));
  }
}
