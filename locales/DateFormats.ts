/** Lists start with Sunday and with January. */
export interface DateFormats {
  weekdays: string[];
  shortWeekdays: string[];
  months: string[];
  shortMonths: string[];
  patterns: Record<'dayLabel' | 'short' | 'medium' | 'long', (fields: DateFields) => string>;
}

export interface DateFields {
  weekday: string;
  shortWeekday: string;
  day: number;
  month: string;
  shortMonth: string;
  year: number;
}
