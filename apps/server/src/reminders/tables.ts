import type { Day, ReminderNotice } from '@tenon/domain';

export interface ReminderTables {
  reminders: {
    id: string;
    orgId: string;
    userId: string;
    day: Day;
    requestedBy: string | null;
    createdAt: string;
  };
  reminderNotices: ReminderNotice & { reminderId: string; activityId: string };
}
