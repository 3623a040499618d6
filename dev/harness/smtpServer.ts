import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

interface TestSmtpServer {
  url: string;
  /** The source of each received message, oldest first. */
  messages: string[];
  stop(): Promise<void>;
}

export async function startSmtpServer(): Promise<TestSmtpServer> {
  const messages: string[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    // The library's built-in certificate has expired.
    disabledCommands: ['STARTTLS'],
    onData(stream, _session, callback) {
      readText(stream).then(message => {
        messages.push(message);
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
