export interface Connectivity {
  /** True unless the phone is known to be offline. */
  isOnline(): Promise<boolean>;
  /** Returns a function that stops listening. */
  onReconnect(listener: () => void): () => void;
}
