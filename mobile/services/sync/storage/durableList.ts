import { Mutex, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { parseJson } from '@/utils/parseJson';
import type { ScopedStorage } from './scopedStorage';

const FORMAT_VERSION = 1;

/** A stored value that could not be parsed. It stays in storage until the user discards it. */
export interface UnreadableItem {
  id: string;
  text: string;
}

/**
 * An ordered list with one storage key for each item, so that adding an item is one small write.
 */
export class DurableList<Item extends { id: string }> {
  /** Replaced, never mutated. */
  items: readonly Item[] = [];
  unreadableItems: readonly UnreadableItem[] = [];

  private readonly keysById = new Map<string, string>();
  private readonly mutex = new Mutex();
  private nextSequenceNumber = 1;

  constructor(
    protected readonly storage: ScopedStorage,
    private readonly keyPrefix: string,
    private readonly itemSchema: z.ZodType<Item>,
  ) {}

  async loadItems(): Promise<void> {
    const storedSchema = z.object({ version: z.literal(FORMAT_VERSION), item: this.itemSchema });
    const storedKeys = await this.storage.listKeys(this.keyPrefix);
    const entries = sortBy(
      storedKeys.map((key) => ({ key, sequenceNumber: Number(key.slice(this.keyPrefix.length)) })),
      ['sequenceNumber'],
    );
    const texts = await this.storage.readValues(entries.map(({ key }) => key));

    const items: Item[] = [];
    const unreadableItems: UnreadableItem[] = [];
    entries.forEach(({ key, sequenceNumber }, index) => {
      const item = parseJson(storedSchema, texts[index])?.item;
      if (item) items.push(item);
      else unreadableItems.push({ id: key, text: texts[index] ?? '' });
      this.keysById.set(item?.id ?? key, key);
      this.nextSequenceNumber = sequenceNumber + 1;
    });
    this.items = items;
    this.unreadableItems = unreadableItems;
  }

  /** Appends `item`, or replaces the item that has its id. */
  async putItem(item: Item): Promise<void> {
    await this.mutex.acquire();
    try {
      const existingKey = this.keysById.get(item.id);
      const key = existingKey ?? this.keyPrefix + this.nextSequenceNumber;
      await this.storage.writeValue(key, JSON.stringify({ version: FORMAT_VERSION, item }));
      if (existingKey) {
        this.items = this.items.map((other) => (other.id === item.id ? item : other));
        return;
      }
      // Incremented only after success, so that a retry overwrites a partial write.
      this.nextSequenceNumber += 1;
      this.keysById.set(item.id, key);
      this.items = [...this.items, item];
    } finally {
      this.mutex.release();
    }
  }

  async removeItems(ids: string[]): Promise<void> {
    await this.storage.removeKeys(ids.flatMap((id) => this.keysById.get(id) ?? []));
    for (const id of ids) this.keysById.delete(id);
    this.items = this.items.filter(({ id }) => this.keysById.has(id));
    this.unreadableItems = this.unreadableItems.filter(({ id }) => this.keysById.has(id));
  }
}
