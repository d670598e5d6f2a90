import type { Notifier, PermissionStatus } from '../src/platform/adapters';

interface ScheduledNotification {
  id: string;
  timeHHmm: string;
  text: string;
}

/** An in-memory notifier. It keeps every notification until it is cancelled, so a leaked one shows. */
export class FakeNotifier implements Notifier {
  scheduledNotifications: ScheduledNotification[] = [];
  permission: PermissionStatus = 'granted';
  shouldFailScheduling = false;
  private scheduleCount = 0;

  async requestPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async scheduleDaily(timeHHmm: string, text: string): Promise<string> {
    if (this.shouldFailScheduling) {
      throw new Error(
        `Scheduling at ${timeHHmm} failed because shouldFailScheduling is true`,
      );
    }
    this.scheduleCount += 1;
    const id = `notification-${this.scheduleCount}`;
    this.scheduledNotifications.push({ id, timeHHmm, text });
    return id;
  }

  async cancel(id: string): Promise<void> {
    this.scheduledNotifications = this.scheduledNotifications.filter(
      notification => notification.id !== id,
    );
  }
}
