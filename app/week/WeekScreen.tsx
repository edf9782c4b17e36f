import { Screen } from '@/components/ui/Screen';

// TODO: implement.
export function WeekScreen() {
  return <Screen title="WeekScreen">{null}</Screen>;
}
