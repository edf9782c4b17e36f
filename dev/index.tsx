import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app/AppRoot';

import { createPreviewServices, type DevControls } from './createPreviewServices';
import type { DevScenario } from './DevScenario';
import { createScenario } from './scenarios';

declare global {
  var devScenario: DevScenario | undefined;
  var devControls: DevControls;
}

async function startPreview(): Promise<void> {
  const scenarioName = globalThis.devScenario
    ? 'custom'
    : (new URLSearchParams(location.search).get('scenario') ?? 'sample');
  const scenario = globalThis.devScenario ?? createScenario(scenarioName);
  const { services, controls } = await createPreviewServices(scenarioName, scenario);
  globalThis.devControls = controls;
  registerRootComponent(() => <AppRoot services={services} />);
}

startPreview().catch((error: unknown) => {
  document.body.textContent = String(error);
  throw error;
});
