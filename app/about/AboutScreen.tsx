import { Screen } from '@/components/ui/Screen';

// TODO: implement.
export function AboutScreen() {
  return <Screen title="AboutScreen">{null}</Screen>;
}
