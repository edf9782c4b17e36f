export interface CalendarObserver {
  /**
   * Calls `listener`, debounced, when the OS signals a calendar change, and returns the function
   * that unsubscribes. Calendar access must be granted first.
   */
  subscribe: (listener: () => void) => () => void;
}
