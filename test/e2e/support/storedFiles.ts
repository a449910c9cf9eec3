import type { Page } from '@playwright/test';

// Direct access to the preview's files, which dev/browserFileStore.ts keeps in IndexedDB.

function openDatabase(page: Page) {
  return page.evaluateHandle(
    () =>
      new Promise<IDBDatabase>((resolve) => {
        const request = indexedDB.open('sillage');
        request.onsuccess = () => resolve(request.result);
      }),
  );
}

/** Resolves to an empty string if the file does not exist. */
export async function readStoredFile(page: Page, fileName: string): Promise<string> {
  return (await openDatabase(page)).evaluate(
    (database, key) =>
      new Promise<string>((resolve) => {
        const request = database.transaction('files').objectStore('files').get(key);
        request.onsuccess = () => resolve(request.result ?? '');
      }),
    fileName,
  );
}

export async function writeStoredFiles(
  page: Page,
  textsByName: Record<string, string>,
): Promise<void> {
  await (
    await openDatabase(page)
  ).evaluate(
    (database, entries) =>
      new Promise<void>((resolve) => {
        const transaction = database.transaction('files', 'readwrite');
        for (const [name, text] of entries) transaction.objectStore('files').put(text, name);
        transaction.oncomplete = () => resolve();
      }),
    Object.entries(textsByName),
  );
}
