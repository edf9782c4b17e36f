import type { DevContact } from '@/dev/DevScenario';
import type { LocalDate } from '@/domain/localDate';

// TODO: implement.
export function createSampleContacts(_today: LocalDate): DevContact[] {
  return [];
}
