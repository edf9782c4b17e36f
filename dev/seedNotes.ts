import type { KeyValueStorage } from '@/services/KeyValueStorage';

import type { DevNote } from './DevScenario';

// TODO: implement.
export async function seedNotes(_storage: KeyValueStorage, _notes: DevNote[]): Promise<void> {}
