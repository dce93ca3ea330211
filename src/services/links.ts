export interface Links {
  /** Hands a web, `tel:` or `sms:` address to another app. False when none takes it. */
  open(url: string): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}
