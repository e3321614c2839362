/** Small records by key. Anything that can grow past a megabyte belongs in a file. */
export interface StoragePort {
  get(key: string): Promise<string | null>;
  set(key: string, text: string): Promise<void>;
}
