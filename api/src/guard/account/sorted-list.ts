import { countWhile } from '@risk-guardian/core/values';

/** Keeps items in order as they come and go. Equal ones stay in the order they were added. */
export class SortedList<Item> {
  #items: Item[] = [];

  constructor(private readonly compare: (first: Item, second: Item) => number) {}

  get items(): readonly Item[] {
    return this.#items;
  }

  /** Returns the item's index. */
  add(item: Item): number {
    const index = this.#indexAfter(item);
    this.#items.splice(index, 0, item);
    return index;
  }

  /** Returns the index that the item had. */
  remove(item: Item): number {
    const index = this.indexOf(item);
    if (index >= 0) this.#items.splice(index, 1);
    return index;
  }

  indexOf(item: Item): number {
    return this.#items.lastIndexOf(item, this.#indexAfter(item));
  }

  keep(isKept: (item: Item) => boolean): void {
    this.#items = this.#items.filter(isKept);
  }

  #indexAfter(item: Item): number {
    return countWhile(this.#items, (other) => this.compare(other, item) <= 0);
  }
}
