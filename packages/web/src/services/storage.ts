// Reads localStorage without failing the page.

/** A browser that blocks site data throws, but must still show public pages. */
export function readStoredValue(key: string): string | null {
  try {
    return localStorage.getItem(key);
  } catch {
    return null;
  }
}
