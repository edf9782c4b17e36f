import { Screen } from '@/components/ui/Screen';

// TODO: implement.
export function NotesScreen() {
  return <Screen title="NotesScreen">{null}</Screen>;
}
