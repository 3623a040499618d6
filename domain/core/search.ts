function normaliseText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** Returns a test for text that contains every word of `query`, ignoring case, accents and apostrophes. */
export function createSearchPredicate(query: string): (text: string) => boolean {
  const words = normaliseText(query)
    .split(/\s+/)
    .filter(word => word !== '');
  if (words.length === 0) {
    return () => true;
  }
  return text => {
    const normalisedText = normaliseText(text);
    return words.every(word => normalisedText.includes(word));
  };
}
