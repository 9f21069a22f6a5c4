/** The limits on what is added to a day. Lengths are UTF-16 code units, as a text input counts. */
export const MAX_MEMO_LENGTH = 20_000;
export const MAX_CAPTION_LENGTH = 300;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_PHOTOS_PER_SELECTION = 50;

export function assertMaxLength(fieldName: string, text: string, maxLength: number): void {
  if (text.length > maxLength) {
    throw new RangeError(`${fieldName} has length ${text.length}; the maximum is ${maxLength}`);
  }
}
