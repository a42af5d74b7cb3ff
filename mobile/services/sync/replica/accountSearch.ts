import {
  normalizeSearchText,
  parseSearchTerms,
  type Account,
  type Entity,
  type Row,
} from '@lotline/core';
import type { LazyRow } from './lazyRow';

const CONTACT_FIELDS = ['firstName', 'lastName', 'email', 'phone', 'mobile'] as const;

type AccountList = readonly LazyRow<Account>[];

interface SearchSource {
  listLazyRows<E extends Entity>(entity: E, parentId?: string): readonly LazyRow<Row<E>>[];
}

/** Searches accounts by their own text and by that of their contacts and jobsites. */
export class AccountSearch {
  private readonly searchTextsByPackedId = new Map<string, string>();
  /** In the order of the account list. Undefined after a change. */
  private orderedSearchTexts: string[] | undefined;
  private lastResult: { query: string; accounts: AccountList } | undefined;

  constructor(private readonly source: SearchSource) {}

  invalidateRow(entity: Entity, row: LazyRow): void {
    if (entity !== 'account' && entity !== 'contact' && entity !== 'jobsite') return;
    this.searchTextsByPackedId.delete(row.packedParentId ?? row.packedId);
    this.orderedSearchTexts = undefined;
    this.lastResult = undefined;
  }

  /** Returns the same array until `query` or the searched rows change. */
  findAccounts(query: string): AccountList {
    // Read first, because reading replays the queue, which can invalidate `lastResult`.
    const accounts = this.source.listLazyRows('account');
    if (this.lastResult?.query !== query) {
      this.lastResult = { query, accounts: this.scanAccounts(accounts, query) };
    }
    return this.lastResult.accounts;
  }

  /** Builds the account's search text unless it is cached. */
  getSearchText(account: LazyRow<Account>): string {
    const searchText =
      this.searchTextsByPackedId.get(account.packedId) ?? this.buildSearchText(account.decodeRow());
    this.searchTextsByPackedId.set(account.packedId, searchText);
    return searchText;
  }

  private scanAccounts(accounts: AccountList, query: string): AccountList {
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
    for (const contact of this.source.listLazyRows('contact', id)) {
      values.push(...CONTACT_FIELDS.map((field) => contact.readField(field)));
    }
    for (const jobsite of this.source.listLazyRows('jobsite', id)) {
      const jobsiteAddress = jobsite.readField('address');
      values.push(jobsite.readField('label'), jobsiteAddress?.line1, jobsiteAddress?.city);
    }
    return normalizeSearchText(values.filter(Boolean).join('\n'));
  }
}
