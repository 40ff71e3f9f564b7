import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Other sites may show this page in a frame. */
    embeddable?: boolean;
  }
}

const directives = { imgSrc: ["'self'", 'data:', 'blob:'], upgradeInsecureRequests: null };

// Fastify's plugin for helmet would build these again at every request.
const strict = helmet({ contentSecurityPolicy: { directives } });
const embeddable = helmet({
  xFrameOptions: false,
  contentSecurityPolicy: { directives: { ...directives, frameAncestors: null } },
});

export const addSecurityHeaders: onRequestHookHandler = (request, reply, done) => {
  const addHeaders = request.routeOptions.config.embeddable ? embeddable : strict;
  addHeaders(request.raw, reply.raw, () => done());
};
