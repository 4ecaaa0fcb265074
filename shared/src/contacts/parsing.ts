/** `error` is user-facing. */
export type ParseResult<Value> = { value: Value; error?: undefined } | { value?: undefined; error: string };

/** Removes the zero-width and text direction marks that come along when text is copied from another app. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '');
}
