import { Screen } from '@/components/ui/Screen';

// TODO: implement.
export function MoonScreen() {
  return <Screen title="MoonScreen">{null}</Screen>;
}
