import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createSessionManager } from '../../src/session/createSessionManager';
import { createPreviewPhone } from './previewPhone';
import { Workbench } from './Workbench';
import './rendererSetup';

const MAX_PHONE_WIDTH = 820;

async function renderPreview(container: HTMLElement): Promise<void> {
  if (window.innerWidth > MAX_PHONE_WIDTH) {
    createRoot(container).render(<Workbench />);
    return;
  }
  const phone = createPreviewPhone();
  const login = new URLSearchParams(location.search).get('login');
  if (login !== null) {
    await phone.storeTestLogin(login);
    history.replaceState(null, '', location.pathname);
  }
  window.previewPhone = phone;
  createRoot(container).render(
    <App services={phone.services} sessionManager={createSessionManager(phone.services)} />,
  );
}

void renderPreview(document.getElementById('root') ?? document.body);
