import { Screen } from '@/components/ui/Screen';

// TODO: implement.
export function SearchScreen() {
  return <Screen title="SearchScreen">{null}</Screen>;
}
