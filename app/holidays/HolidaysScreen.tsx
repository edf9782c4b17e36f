import { Screen } from '@/components/ui/Screen';

// TODO: implement.
export function HolidaysScreen() {
  return <Screen title="HolidaysScreen">{null}</Screen>;
}
