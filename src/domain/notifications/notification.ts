/** What a tap on a notification opens. */
export type NotificationTarget =
  { kind: 'result' } | { kind: 'application'; id: string };

export interface LocalNotification {
  /** Made from its purpose and day, so that scheduling again replaces the last one. */
  id: string;
  /** Milliseconds since 1970. */
  fireAt: number;
  title: string;
  body: string;
  target: NotificationTarget;
}
