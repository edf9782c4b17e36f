import { CalendarError } from './CalendarStore';

/**
 * Runs `deleteEvent`, and takes the outcome from `isEventPresent`, because a delete can resolve
 * without effect on both platforms. That query is retried once.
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
  let isPresent: boolean;
  try {
    isPresent = await isEventPresent().catch(isEventPresent);
  } catch (cause) {
    const message = `The query after deleting event "${eventKey}" failed`;
    throw new CalendarError('unverifiedWrite', message, { cause });
  }
  if (isPresent) {
    throw new CalendarError('platformFailure', `Event "${eventKey}" was not deleted`, failure);
  }
}
