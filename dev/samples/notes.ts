import type { DevNote } from '@/dev/DevScenario';
import type { LocalDate } from '@/domain/localDate';

// TODO: implement.
export function createSampleNotes(_today: LocalDate): DevNote[] {
  return [];
}
