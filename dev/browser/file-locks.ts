const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 5000;

/**
 * After a reload, the previous page's SQLite worker holds its files for a moment, and expo-sqlite
 * cannot recover from opening them too early. Resolves at the timeout too: another tab then has
 * the files, and opening them reports that.
 */
export async function waitForFileLocks(): Promise<void> {
  const rootDirectory = await navigator.storage.getDirectory();
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while ((await hasLockedFile(rootDirectory)) && performance.now() < deadlineMs) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

async function hasLockedFile(entry: FileSystemHandle): Promise<boolean> {
  if (entry instanceof FileSystemFileHandle) return isLocked(entry);

  // The project's DOM types lack the directory's asynchronous iterator.
  const directory = entry as unknown as AsyncIterable<[string, FileSystemHandle]>;
  const children: FileSystemHandle[] = [];
  for await (const [, child] of directory) children.push(child);
  return (await Promise.all(children.map(hasLockedFile))).includes(true);
}

async function isLocked(file: FileSystemFileHandle): Promise<boolean> {
  try {
    // An aborted stream leaves the file unchanged.
    await (await file.createWritable()).abort();
    return false;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NoModificationAllowedError') return true;
    throw error;
  }
}
