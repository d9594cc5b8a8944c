import { z } from 'zod';
import { defineRoute } from '../api/route';

export const systemRoutes = {
  getHealth: defineRoute({
    method: 'GET',
    path: '/health',
    summary: 'Check that the server reaches its database',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
  getBrandMark: defineRoute({
    method: 'GET',
    path: '/brand-mark.png',
    summary: 'Get the logo that e-mails show',
    access: 'public',
    response: 'stream',
  }),
  getOpenApi: defineRoute({
    method: 'GET',
    path: '/openapi.json',
    summary: 'Describe this API',
    access: 'public',
    response: z.unknown(),
  }),
};
