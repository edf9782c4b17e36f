import { Screen } from '@/components/ui/Screen';

// TODO: implement.
export function BirthdaysScreen() {
  return <Screen title="BirthdaysScreen">{null}</Screen>;
}
