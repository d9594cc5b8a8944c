import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { Mail } from '../../../server/src/services/mail/mailer';

export function MailList({ onSignUp }: { onSignUp(email: string): void }) {
  const { data: messages = [] } = useQuery({
    queryKey: ['mail'],
    queryFn: async () => (await axios.get<Mail[]>('/dev/mail')).data,
    refetchInterval: 1500,
  });
  return (
    <section>
      <h2>Mailbox</h2>
      {messages.length === 0 && <p>Codes and invites arrive here.</p>}
      {messages
        .map((message, index) => (
          <details key={index} open={index === messages.length - 1}>
            <summary>
              {message.subject} · {message.to}
            </summary>
            <pre>{message.text}</pre>
            {message.subject.includes('invited') && (
              <button onClick={() => onSignUp(message.to)}>
                Open the invite in the app
              </button>
            )}
          </details>
        ))
        .reverse()}
    </section>
  );
}
