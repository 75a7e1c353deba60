// Hands files to the browser's download manager.

/** Safari reads an object URL some time after the click. */
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Without `fileName`, the response's Content-Disposition names the file. */
export function downloadUrl(url: string, fileName = ''): void {
  const anchor = document.createElement('a');
  anchor.href = url;
  anchor.download = fileName;
  anchor.click();
}

export function downloadBlob(blob: Blob, fileName: string): void {
  const objectUrl = URL.createObjectURL(blob);
  downloadUrl(objectUrl, fileName);
  setTimeout(() => URL.revokeObjectURL(objectUrl), OBJECT_URL_LIFETIME_MS);
}
