import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { html, plainPage } from '../platform/html';

// It reads nothing from its address: what the provider appends there is unsigned.
const PAYMENT_RETURN_PAGE = plainPage(
  'Go back to the app',
  html`<section>
      <p>You can close this page. The app shows how your payment stands.</p>
      <p><a href="cafeteria://payment-return">Open the phone app</a></p>
    </section>
    <section lang="fr">
      <p>
        Vous pouvez fermer cette page. L’application indique où en est votre
        paiement.
      </p>
      <p><a href="cafeteria://payment-return">Ouvrir l’application</a></p>
    </section>`,
);

/** Bundles and assets have a hash in their names. */
const NEVER_CHANGES = /^(_expo|assets)[\\/]/;

export async function serveWebApp(
  app: FastifyInstance,
  root?: string,
): Promise<void> {
  const hidden = { schema: { hide: true } };
  app.get('/payment-return', hidden, (_, reply) =>
    reply.type('text/html; charset=utf-8').send(PAYMENT_RETURN_PAGE),
  );
  if (!root) return;
  await app.register(fastifyStatic, {
    root,
    wildcard: false,
    index: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      const isFixed = NEVER_CHANGES.test(path.relative(root, file));
      response.setHeader(
        'cache-control',
        isFixed ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  for (const url of ['/', '/app', '/app/*'])
    app.get(url, hidden, (_, reply: FastifyReply) =>
      reply.sendFile('index.html'),
    );
}
