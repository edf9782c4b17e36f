import { Screen } from '@/components/ui/Screen';

// TODO: implement.
export function EventEditorScreen() {
  return <Screen title="EventEditorScreen">{null}</Screen>;
}
