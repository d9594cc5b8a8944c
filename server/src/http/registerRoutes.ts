import { errorBodySchema } from '@siteroll/core/api/errorBody';
import type { RouteContract } from '@siteroll/core/api/route';
import { idSchema } from '@siteroll/core/contracts/fields';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { ServerModule } from '../modules/serverModule';
import type { ServerServices } from '../services/serverServices';
import { createAuthorizer, type Authorization } from './authorization';
import { parseUpload, type UploadedFile } from './parseUpload';
import { enforceRateLimit } from './rateLimit';
import { runHandler } from './runHandler';

declare module 'fastify' {
  interface FastifyRequest {
    authorization?: Authorization;
    uploadedFile?: UploadedFile;
  }
  interface FastifyContextConfig {
    contract?: RouteContract;
  }
}

function buildSchema({
  path,
  summary,
  access,
  query,
  body,
  upload,
  response,
}: RouteContract): FastifySchema {
  const parameterNames = path.match(/(?<=:)\w+/g) ?? [];
  return {
    summary,
    security: access === 'public' ? [] : [{ accessToken: [] }],
    params: z.object(
      Object.fromEntries(parameterNames.map(name => [name, idSchema])),
    ),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && {
      consumes: ['multipart/form-data'],
      description: `The file is the multipart field \`${upload.field}\`.`,
    }),
    response: {
      ...(typeof response === 'object' && { 200: response }),
      '4xx': errorBodySchema,
    },
  };
}

export function registerRoutes(
  app: FastifyInstance,
  services: ServerServices,
  modules: readonly ServerModule[],
): void {
  const authorizeRequest = createAuthorizer(services);
  app.decorateRequest('authorization');
  app.decorateRequest('uploadedFile');
  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.contract?.access) {
      throw new Error(`Route ${method} ${url} declares no access rule`);
    }
  });

  for (const handler of modules.flatMap(module => module.routes)) {
    const { route, rateLimit } = handler;
    app.route({
      method: route.method,
      url: route.path,
      config: { contract: route },
      logLevel: handler.logLevel,
      schema: buildSchema(route),
      onRequest: async request => {
        request.authorization = await authorizeRequest(handler, request);
        if (rateLimit) {
          const clientId = request.authorization?.userId ?? request.ip;
          await enforceRateLimit(
            services,
            `${route.method} ${route.path} ${clientId}`,
            rateLimit,
          );
        }
      },
      preValidation: async request => {
        request.uploadedFile =
          route.upload && (await parseUpload(request, route.upload));
      },
      handler: async (request, reply) => {
        const response = await runHandler(
          { services, modules },
          handler,
          request,
          reply,
        );
        return response === undefined
          ? reply.status(204).send()
          : reply.send(response);
      },
    });
  }
}
