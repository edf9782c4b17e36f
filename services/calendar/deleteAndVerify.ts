import { CalendarError } from './CalendarStore';

/**
 * Runs `deleteEvent`, and takes the outcome from `isEventPresent`, because a delete can resolve
 * without effect on both platforms. If that query fails, the result of `deleteEvent` stands.
 */
export async function deleteAndVerify(
  eventKey: string,
  deleteEvent: () => Promise<void>,
  isEventPresent: () => Promise<boolean>,
): Promise<void> {
  const failure = await deleteEvent().then(
    () => undefined,
    (cause: unknown) => ({ cause }),
  );
  if (await isEventPresent().catch(() => failure !== undefined)) {
    throw new CalendarError('platformFailure', `Event "${eventKey}" was not deleted`, failure);
  }
}
