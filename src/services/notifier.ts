import type {
  LocalNotification,
  NotificationTarget,
} from '../domain/notifications/notification';

export interface Notifier {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt, where the system still allows one. */
  requestPermission(): Promise<boolean>;
  /** Replaces any pending notification with the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  pendingIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Removes delivered notifications as well as pending ones. */
  cancelAll(): Promise<void>;
  /**
   * Reports each tap once, including one made before anything was listening.
   * Returns a function that stops listening.
   */
  onTap(listener: (target: NotificationTarget) => void): () => void;
}
