import type {
  FastifyReply,
  FastifyRequest,
  HookHandlerDoneFunction,
} from 'fastify';

/** The test login of the sample media server, as `user:password`. */
export const SAMPLE_CREDENTIALS = 'viewer:open-sesame';

export function requireSampleCredentials(
  request: FastifyRequest,
  reply: FastifyReply,
  done: HookHandlerDoneFunction,
): void {
  if (request.headers.authorization === `Basic ${btoa(SAMPLE_CREDENTIALS)}`) {
    done();
    return;
  }
  void reply
    .code(401)
    .header('www-authenticate', 'Basic realm="Sample NAS"')
    .send('The Authorization header is missing or incorrect.');
}
