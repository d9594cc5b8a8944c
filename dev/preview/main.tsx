import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createPreviewDevice } from './device/createPreviewDevice';
import { applyBillingMode } from './tools/billingModes';
import { addSampleSelection } from './tools/sampleSelection';
import { ignoreRetargetedClicks } from './retargetedClicks';

async function startApp(): Promise<void> {
  const device = await createPreviewDevice({
    serverUrl: `${window.location.origin}/api`,
  });
  const services = {
    ...device,
    billing: applyBillingMode(device.billing),
    photoPicker: addSampleSelection(device.photoPicker),
  };
  createRoot(document.getElementById('root')!).render(
    <App services={services} />,
  );
}

ignoreRetargetedClicks();
void startApp();
