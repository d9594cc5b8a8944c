import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Plugin } from 'vite';
import { renderScene } from '../demo/images/renderScene';
import type { Mailbox } from '../server/mailbox';

function readFixture(name: string): Promise<Buffer> {
  return readFile(path.join(__dirname, '../../test/fixtures/reading', name));
}

const sampleLoaders = new Map([
  ['work-order-1.jpg', () => readFixture('work-orders/wo-01.jpg')],
  ['work-order-2.jpg', () => readFixture('work-orders/wo-02.jpg')],
  ['work-order-3.jpg', () => readFixture('work-orders/wo-03.jpg')],
  ['work-order-4.jpg', () => readFixture('work-orders/wo-04.jpg')],
  ['bill.jpg', () => readFixture('bills/bill-01.jpg')],
  ['payment.jpg', () => readFixture('payments/pay-01.jpg')],
  ['fridge.jpg', () => renderScene('fridge')],
  ['damp-wall.jpg', () => renderScene('livingRoom', { extent: 1 })],
  ['leak.jpg', () => renderScene('bathroom', { extent: 1 })],
  ['serial-plate.jpg', () => renderScene('serialPlate')],
]);

/** The server side of the dev tools: mailbox, sample images and offline switch. */
export function createDevToolsPlugin(mailbox: Mailbox): Plugin {
  return {
    name: 'dev-tools',
    configureServer({ middlewares }) {
      middlewares.use('/api', (request, _response, next) =>
        request.headers.cookie?.includes('offline=true')
          ? request.socket.destroy()
          : next(),
      );
      middlewares.use('/dev/mail', (_request, response) =>
        response.end(JSON.stringify(mailbox.messages)),
      );
      middlewares.use('/dev/samples', async (request, response) => {
        const loadSample = sampleLoaders.get(path.basename(request.url ?? ''));
        response.end(
          loadSample
            ? await loadSample()
            : JSON.stringify([...sampleLoaders.keys()]),
        );
      });
    },
  };
}
