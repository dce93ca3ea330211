/** A number to call or, with a keyword, to text. */
export interface Dial {
  number: string;
  keyword?: string;
}

export function dialUrl({ number, keyword }: Dial, platform: string): string {
  // iOS takes an address with spaces for a file path.
  const digits = number.replaceAll(' ', '');
  if (keyword === undefined) {
    return `tel:${digits}`;
  }
  return `sms:${digits}${platform === 'ios' ? '&' : '?'}body=${encodeURIComponent(keyword)}`;
}

/** "Call 116 123", "Text SHOUT to 85258" */
export function describeDial({ number, keyword }: Dial): string {
  return keyword === undefined
    ? `Call ${number}`
    : `Text ${keyword} to ${number}`;
}
