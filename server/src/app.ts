import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { limits } from '@siteroll/core/limits';
import fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../package.json';
import { closeUnusedConnectionsOnShutdown } from './http/closeUnusedConnections';
import { handleError } from './http/errorHandler';
import { createNotFoundError } from './http/errors';
import { registerRoutes } from './http/registerRoutes';
import { compileSerializer, compileValidator } from './http/validation';
import { serverModules } from './modules';
import type { ServerServices } from './services/serverServices';

/** No response is cached or run as a web page unless its route says so. */
const defaultHeaders = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; sandbox",
  'x-content-type-options': 'nosniff',
};

const REQUEST_TIMEOUT_MS = 15 * 60_000;

export async function buildApp(
  services: ServerServices,
): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: services.logger,
    bodyLimit: limits.jsonBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: services.trustedProxies,
    exposeHeadRoutes: false,
    return503OnClosing: false,
  });
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw createNotFoundError();
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(defaultHeaders);
    done();
  });
  await app.register(multipart);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Siteroll API', version },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: jsonSchemaTransform,
  });
  registerRoutes(app, services, serverModules);
  closeUnusedConnectionsOnShutdown(app);
  return app;
}
