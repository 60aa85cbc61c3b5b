import type { ServerResponse } from 'node:http';
import { HTML_ERROR_REPLY, toJsonReply, type Answer, type Reply } from './publication';

export type FaultKind =
  /** HTTP 503, or `status`, with an HTML body. */
  | 'http-error'
  /** The protocol's own error under HTTP 200. */
  | 'error-body'
  /** An ArcGIS token refusal under HTTP 200. */
  | 'token-required'
  | 'html-body'
  | 'empty-body'
  /** Half of the body, as a complete HTTP reply. */
  | 'truncated-body'
  /** Half of the body, and then a lost connection. */
  | 'connection-reset'
  /** Half of the body, and then nothing. */
  | 'stall'
  /** HTTP 429 with `Retry-After: 30`. */
  | 'rate-limit'
  /** The service counts one row more than it sends. */
  | 'wrong-count';

export interface Fault {
  kind: FaultKind;
  /** The pages before this one, counted from 1, are served. Each download starts the count again. */
  fromPage?: number;
  /** How many requests fail. The default is all of them. */
  times?: number;
  status?: number;
}

function sendReply(response: ServerResponse, { status = 200, headers, body }: Reply): void {
  response.writeHead(status, headers).end(body);
}

export async function sendAnswer(
  response: ServerResponse,
  answer: Answer,
  fault?: Fault,
): Promise<void> {
  switch (fault?.kind) {
    case undefined:
      return sendReply(response, await answer.getReply(0));
    case 'wrong-count':
      return sendReply(response, await answer.getReply(1));
    case 'http-error':
      return sendReply(response, { ...HTML_ERROR_REPLY, status: fault.status ?? 503 });
    case 'error-body':
      return sendReply(response, answer.errorReply);
    case 'token-required':
      return sendReply(response, toJsonReply({ error: { code: 499, message: 'Token Required' } }));
    case 'html-body':
      return sendReply(response, HTML_ERROR_REPLY);
    case 'empty-body':
      return sendReply(response, { body: '' });
    case 'rate-limit':
      return sendReply(response, { status: 429, headers: { 'retry-after': '30' }, body: '' });
    case 'truncated-body':
    case 'connection-reset':
    case 'stall': {
      const { headers, body } = await answer.getReply(0);
      const firstHalf = body.slice(0, Math.floor(body.length / 2));
      if (fault.kind === 'truncated-body') return sendReply(response, { headers, body: firstHalf });
      response.writeHead(200, headers).write(firstHalf, () => {
        if (fault.kind === 'connection-reset') response.destroy();
      });
    }
  }
}
