import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createPreviewDevice } from './device/createPreviewDevice';
import { addSampleSelection } from './tools/sampleSelection';
import { ignoreRetargetedClicks } from './retargetedClicks';

async function startApp(): Promise<void> {
  const device = await createPreviewDevice({
    serverUrl: `${window.location.origin}/api`,
  });
  const services = {
    ...device,
    photoPicker: addSampleSelection(device.photoPicker),
  };
  createRoot(document.getElementById('root')!).render(
    <App services={services} />,
  );
}

ignoreRetargetedClicks();
void startApp();
