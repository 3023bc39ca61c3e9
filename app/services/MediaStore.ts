/** Keys have the form `kind/uid/random`. docs/deploying.md lists what a store must enforce. */
export interface MediaStore {
  /** Uploads a JPEG and returns its URL. Repeating a `put` of the same key succeeds. */
  put(file: { uri: string }, key: string, onProgress?: (fraction: number) => void): Promise<string>;
  /** Returns a URL that an image view can load without request headers. */
  get(key: string): Promise<string>;
  remove(key: string): Promise<void>;
}
