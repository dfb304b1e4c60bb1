/** The limit of free text that has no more specific one, in code points. */
export const FREE_TEXT_MAX_LENGTH = 2000;

/** `String.length` counts an emoji as 2; limits count it as 1, like MySQL. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
