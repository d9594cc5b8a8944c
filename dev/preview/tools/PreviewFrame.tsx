import axios from 'axios';
import { useEffect, useRef, useState } from 'react';
import logins from '../../logins.json';
import { keychain } from '../device/storage';
import { MailList } from './MailList';
import { SampleImages } from './SampleImages';

export function PreviewFrame() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [launch, setLaunch] = useState({
    count: 0,
    hash: window.location.hash,
  });
  const [isOffline, setIsOffline] = useState(false);

  useEffect(() => {
    // The dev server drops API requests that carry this cookie.
    document.cookie = `offline=${isOffline}; path=/`;
    frameRef.current?.contentWindow?.dispatchEvent(
      new Event(isOffline ? 'offline' : 'online'),
    );
  }, [isOffline]);

  async function signIn({ email, password }: (typeof logins)[number]) {
    const { data: session } = await axios.post<unknown>('/api/auth/signin', {
      email,
      password,
    });
    await keychain.writeSecret(JSON.stringify(session));
    setLaunch({ count: launch.count + 1, hash: '' });
  }

  async function openSignUp(email: string) {
    await keychain.removeSecret();
    setLaunch({
      count: launch.count + 1,
      hash: `#/signup?email=${encodeURIComponent(email)}`,
    });
  }

  return (
    <>
      <iframe
        key={launch.count}
        ref={frameRef}
        title="Siteroll"
        src={`/app.html${launch.hash}`}
      />
      <aside>
        <h1>Siteroll dev tools</h1>
        <section>
          <h2>Sign in as</h2>
          {logins.map(login => (
            <button
              key={login.email}
              disabled={isOffline}
              onClick={() => signIn(login)}
            >
              {login.email} ({login.role})
            </button>
          ))}
        </section>
        <section>
          <h2>Connection</h2>
          <label>
            <input
              type="checkbox"
              checked={isOffline}
              onChange={event => setIsOffline(event.target.checked)}
            />{' '}
            Offline
          </label>
        </section>
        <SampleImages />
        <MailList onSignUp={openSignUp} />
      </aside>
    </>
  );
}
