/** Returns the length of the longest part of `text` that a line break cannot split. */
export function getLongestWordLength(text: string): number {
  return Math.max(...text.split(/[ \n-]/).map(word => word.length));
}
