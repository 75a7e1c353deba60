// JSON parsing for text that may be truncated or not JSON at all.

/** Returns undefined when `text` is not valid JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
