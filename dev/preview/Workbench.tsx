import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { Mail } from '../../server/auth/mailer';
import { TEST_LOGINS } from '../testLogins';
import { DeviceControls } from './DeviceControls';
import type { PreviewPhone } from './previewPhone';
import './workbench.css';

const POLL_INTERVAL_MS = 1_000;

/** The app in a phone-sized frame, beside the controls for its fakes. */
export function Workbench(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [frameUrl] = useState(`/index.html${location.search}`);
  const [phone, setPhone] = useState<PreviewPhone>();
  const [mails, setMails] = useState<Mail[]>([]);

  useEffect(() => {
    history.replaceState(null, '', '/');
    async function refreshControls(): Promise<void> {
      setPhone(frameRef.current?.contentWindow?.previewPhone);
      const response = await fetch('/api/dev/mails');
      setMails(((await response.json()) as { mails: Mail[] }).mails);
    }
    const timer = setInterval(() => void refreshControls(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function openNewPhone(search: string): void {
    sessionStorage.clear();
    frameRef.current?.contentWindow?.location.replace(`/index.html${search}`);
  }

  return (
    <main className="workbench">
      <iframe ref={frameRef} title="Phone" src={frameUrl} />
      <aside>
        <h1>Homeroam preview</h1>
        <p>Each browser tab is a separate phone.</p>
        <section>
          <h2>Person</h2>
          {Object.entries(TEST_LOGINS).map(([name, login]) => (
            <button key={name} onClick={() => openNewPhone(`?login=${name}`)}>
              {login.displayName} ({login.description})
            </button>
          ))}
          <button onClick={() => openNewPhone('')}>New phone</button>
        </section>
        <section>
          <h2>Sent emails</h2>
          {mails.length === 0 && <p>None yet.</p>}
          {mails.map(mail => (
            <p key={mail.to + mail.text}>
              {mail.to}: {mail.text.split('\n')[0]}
            </p>
          ))}
        </section>
        {phone && <DeviceControls phone={phone} />}
      </aside>
    </main>
  );
}
