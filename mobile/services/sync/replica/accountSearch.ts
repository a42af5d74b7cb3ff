import {
  normalizeSearchText,
  packId,
  parseSearchTerms,
  type Account,
  type Entity,
  type Row,
} from '@lotline/core';

interface SearchSource {
  listRows<E extends Entity>(entity: E): readonly Row<E>[];
  listChildren<E extends Entity>(entity: E, parentId: string): readonly Row<E>[];
}

/** Searches accounts by their own text and by that of their contacts and jobsites. */
export class AccountSearch {
  private readonly searchTextsByPackedId = new Map<string, string>();
  /** In the order of the account list. Undefined after a change. */
  private orderedSearchTexts: string[] | undefined;
  private lastResult: { query: string; accounts: readonly Account[] } | undefined;

  constructor(private readonly source: SearchSource) {}

  /** Call when the account, or a row of `entity` that belongs to it, changes. */
  invalidateAccount(entity: Entity, packedAccountId: string): void {
    if (entity !== 'account' && entity !== 'contact' && entity !== 'jobsite') return;
    this.searchTextsByPackedId.delete(packedAccountId);
    this.orderedSearchTexts = undefined;
    this.lastResult = undefined;
  }

  /** Returns the same array until `query` or the searched rows change. */
  findAccounts(query: string): readonly Account[] {
    // Read first, because reading replays the queue, which can invalidate `lastResult`.
    const accounts = this.source.listRows('account');
    if (this.lastResult?.query !== query) {
      this.lastResult = { query, accounts: this.scanAccounts(accounts, query) };
    }
    return this.lastResult.accounts;
  }

  /** Builds the account's search text unless it is cached. */
  getSearchText(account: Account): string {
    const packedId = packId(account.id);
    const searchText = this.searchTextsByPackedId.get(packedId) ?? this.buildSearchText(account);
    this.searchTextsByPackedId.set(packedId, searchText);
    return searchText;
  }

  private scanAccounts(accounts: readonly Account[], query: string): readonly Account[] {
    const [firstTerm, ...otherTerms] = parseSearchTerms(query);
    if (!firstTerm) return accounts;

    const searchTexts = (this.orderedSearchTexts ??= accounts.map((account) =>
      this.getSearchText(account),
    ));
    return accounts.filter((_account, index) => {
      const searchText = searchTexts[index] ?? '';
      return (
        searchText.includes(firstTerm) && otherTerms.every((term) => searchText.includes(term))
      );
    });
  }

  private buildSearchText({ id, name, address }: Account): string {
    const values: (string | null | undefined)[] = [name, address?.line1, address?.city];
    for (const { firstName, lastName, email, phone, mobile } of this.source.listChildren(
      'contact',
      id,
    )) {
      values.push(firstName, lastName, email, phone, mobile);
    }
    for (const jobsite of this.source.listChildren('jobsite', id)) {
      values.push(jobsite.label, jobsite.address?.line1, jobsite.address?.city);
    }
    return normalizeSearchText(values.filter(Boolean).join('\n'));
  }
}
