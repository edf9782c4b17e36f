import { Screen } from '@/components/ui/Screen';

// TODO: implement.
export function NoteEditorScreen() {
  return <Screen title="NoteEditorScreen">{null}</Screen>;
}
