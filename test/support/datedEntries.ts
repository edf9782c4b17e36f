import type { DatedEntry } from '@/domain/datedEntry';

export function buildEntry(startDate: string, name: string, fields = {}): DatedEntry {
  return { startDate, endDate: startDate, names: { en: name, de: name }, ...fields } as DatedEntry;
}
