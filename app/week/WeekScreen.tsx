import { useEffect } from 'react';

import { Screen } from '@/components/ui/Screen';
import { markFirstWeekShown } from '@/stores/startup';

// TODO: implement.
export function WeekScreen() {
  useEffect(() => markFirstWeekShown(), []);
  return <Screen title="WeekScreen">{null}</Screen>;
}
