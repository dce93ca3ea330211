/** Where sql.js, which works in memory, keeps its database between openings. */
export interface DatabaseFile {
  read(): Uint8Array | null;
  write(bytes: Uint8Array): void;
  remove(): void;
}

export function memoryFile(initial: Uint8Array | null = null): DatabaseFile {
  let contents = initial;
  return {
    // A copy, because sql.js writes into the array that it is given.
    read: () => contents && Uint8Array.from(contents),
    write(bytes) {
      contents = bytes;
    },
    remove() {
      contents = null;
    },
  };
}

export function toBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}
