/** How many items at the start of a sorted list pass a test that all later ones fail. A binary search. */
export function countWhile<Item>(sorted: readonly Item[], passes: (item: Item) => boolean): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(sorted[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Such as "1 trade" and "3 trades". */
export function countText(count: number, noun: string, plural = `${noun}s`): string {
  return `${count} ${count === 1 ? noun : plural}`;
}

/** Such as "1 lot" and "0.25 lots". */
export function lotsText(volume: string): string {
  return `${volume} ${Number(volume) === 1 ? 'lot' : 'lots'}`;
}
