import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { createPreviewServices } from './services';
import { forwardSsoRedirect, isSsoRedirect } from './ssoRedirect';

if (isSsoRedirect()) {
  forwardSsoRedirect();
} else {
  const services = createPreviewServices(import.meta.env.API_URL);
  createRoot(document.getElementById('root')!).render(<App services={services} />);
}
