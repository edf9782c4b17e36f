import type { CalendarModule } from './CalendarModule';
import { CalendarError } from './CalendarStore';
import { createTaskQueue, type TaskPriority } from './taskQueue';

export type TaskRunner = <Result>(
  priority: TaskPriority,
  task: () => Promise<Result>,
) => Promise<Result>;

/** The native error codes for missing access vary by call, so the permission is reread instead. */
export async function throwCalendarError(
  calendarModule: CalendarModule,
  cause: unknown,
): Promise<never> {
  if (cause instanceof CalendarError && cause.code !== 'platformFailure') throw cause;
  const permission = await calendarModule.getCalendarPermissions().catch(() => undefined);
  if (permission && !permission.granted) {
    const message = `Calendar permission status is "${permission.status}"`;
    throw new CalendarError('permissionDenied', message, { cause });
  }
  if (cause instanceof CalendarError) throw cause;
  throw new CalendarError('platformFailure', `expo-calendar failed: ${String(cause)}`, { cause });
}

/**
 * Serializes tasks, because Android's date formatter is not thread-safe and a read must not see
 * half of a two-step write. Every rejection is a `CalendarError`.
 */
export function createTaskRunner(calendarModule: CalendarModule): TaskRunner {
  const enqueueTask = createTaskQueue();
  return (priority, task) =>
    enqueueTask(priority, task).catch((error: unknown) =>
      throwCalendarError(calendarModule, error),
    );
}
