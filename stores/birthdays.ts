import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

import type { BirthdayIndex } from '@/domain/birthdayIndex';

interface BirthdaysState {
  index: BirthdayIndex;
  /** `pending` until a read of the contacts has ended; `failed` if none has succeeded. */
  contactsStatus: 'pending' | 'loaded' | 'failed';
}

/** The birthdays of contacts and notes, shared by all mounted weeks and the list. Not persisted. */
export const useBirthdays = create<BirthdaysState>(() => ({
  index: {},
  contactsStatus: 'pending',
}));

/** Days with unchanged birthdays keep their identity, so that their weeks do not render again. */
export function setBirthdays(newState: BirthdaysState): void {
  useBirthdays.setState((state) => replaceEqualDeep(state, newState));
}
