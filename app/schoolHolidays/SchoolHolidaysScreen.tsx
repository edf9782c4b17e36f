import { Screen } from '@/components/ui/Screen';

// TODO: implement.
export function SchoolHolidaysScreen() {
  return <Screen title="SchoolHolidaysScreen">{null}</Screen>;
}
