const bare = (text: string): string => text.toLowerCase().replace(/[\s/._-]/g, '');

/** Whether every word of a search is found, whatever its case and punctuation: "eur/usd" finds EURUSD.r. */
export function matchesSearch(search: string, names: readonly string[]): boolean {
  const known = names.map(bare);
  return search.split(/\s+/).every((word) => known.some((name) => name.includes(bare(word))));
}
