import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { SourceAccess } from '@mining-claims/server/sources/source-access';
import type {
  RasterSource,
  SourceDefinition,
  SourceLocation,
  SourceRow,
} from '@mining-claims/server/sources/source-definition';
import { answerArcGis } from './arcgis';
import { sendAnswer, type Fault } from './faults';
import { answerFile } from './files';
import { answerImage } from './images';
import {
  stripQuery,
  type Answer,
  type Publication,
  type PublishOptions,
  type RegistryRequest,
} from './publication';
import { answerSocrata } from './socrata';
import { answerStac } from './stac';
import { answerWfs } from './wfs';

const PROTOCOLS = [answerImage, answerArcGis, answerWfs, answerSocrata, answerStac, answerFile];
/** Ontario answers a longer GET with 404. */
const MAX_URL_LENGTH = 2_000;
const OPERATOR_ORIGIN = 'https://operator.example';
const FIRST_MODIFIED_AT = Date.UTC(2020, 0, 1);

export type PublishedSource = Pick<SourceDefinition, 'id' | 'location'> &
  Partial<Pick<SourceDefinition, 'requiredFields'>>;

/** A function is called once, when the source is first requested. */
type PublishedRows = SourceRow[] | (() => SourceRow[]);

export interface FakeRegistries {
  /** Maps every publisher's URL to this server, permits every source and retries without waiting. */
  sourceAccess: SourceAccess;
  /** The publishers' URLs that were requested, oldest first. */
  requestUrls: string[];
  /** Replaces the source's rows. An `operator` source also gets an operator's URL. */
  publish(source: PublishedSource, rows: PublishedRows, options?: PublishOptions): void;
  /** Replaces the source's fault. It applies to pages, downloads and images, not to metadata. */
  injectFault(source: Pick<SourceDefinition, 'id'> | RasterSource, fault: Fault): void;
  clearFaults(): void;
  close(): Promise<void>;
}

interface ActiveFault extends Fault {
  sourceId: string;
  imageUrl: string | null;
  servedPageCount: number;
  failureCount: number;
}

function getOperatorUrl(sourceId: string): string {
  return `${OPERATOR_ORIGIN}/${sourceId}.geojson`;
}

type Contents = Pick<Publication, 'rows' | 'fields' | 'modifiedAt'>;

function describeRows(source: PublishedSource, rows: SourceRow[]): Contents {
  const fields = new Set(rows.length === 0 ? source.requiredFields : []);
  const hash = createHash('sha256');
  for (const row of rows) {
    for (const field in row.attributes) fields.add(field);
    hash.update(JSON.stringify(row));
  }
  // The time follows the content, so that a restart with the same rows is not a change.
  const modifiedAt = FIRST_MODIFIED_AT + (hash.digest().readUInt32LE() >>> 5) * 1000;
  return { rows, fields: [...fields], modifiedAt };
}

function createPublication(
  source: PublishedSource,
  rows: PublishedRows,
  options?: PublishOptions,
): Publication {
  const location: SourceLocation =
    source.location.protocol === 'operator'
      ? { protocol: 'file', url: getOperatorUrl(source.id) }
      : source.location;
  let contents: Contents | undefined;
  const getContents = (): Contents =>
    (contents ??= describeRows(source, Array.isArray(rows) ? rows : rows()));
  return {
    ...options,
    sourceId: source.id,
    location,
    get rows() {
      return getContents().rows;
    },
    get fields() {
      return getContents().fields;
    },
    get modifiedAt() {
      return getContents().modifiedAt;
    },
  };
}

/** Advances the fault's counters, and returns whether this request fails. */
function triggerFault(fault: ActiveFault, answer: Answer): boolean {
  if (fault.failureCount >= (fault.times ?? Infinity)) return false;
  if (fault.kind !== 'wrong-count') {
    if (!answer.isPage) {
      fault.servedPageCount = 0;
      return false;
    }
    if (++fault.servedPageCount < (fault.fromPage ?? 1)) return false;
  }
  fault.failureCount++;
  return true;
}

/** Starts one loopback server for every publisher. `https://host/path` is served at `/https/host/path`. */
export async function startFakeRegistries(): Promise<FakeRegistries> {
  const publications = new Map<string, Publication>();
  const operatorSourceIds = new Set<string>();
  const faults = new Map<string, ActiveFault>();
  const requestUrls: string[] = [];

  function findAnswer(request: RegistryRequest): Answer | null {
    const publicationList = [...publications.values()];
    return PROTOCOLS.reduce<Answer | null>(
      (answer, answerProtocol) => answer ?? answerProtocol(request, publicationList),
      null,
    );
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const publisherUrl = (request.url ?? '').replace(/^\/(https?)\//, '$1://');
    requestUrls.push(publisherUrl);
    const url = stripQuery(publisherUrl);
    const query = request.method === 'POST' ? await text(request) : publisherUrl.slice(url.length);
    const parameters = new URLSearchParams(query);
    const answer = findAnswer({ url, parameters, isHead: request.method === 'HEAD' });
    if (!answer || publisherUrl.length > MAX_URL_LENGTH) {
      response.writeHead(404).end('Not Found');
      return;
    }
    const fault = [...faults.values()].find(
      ({ sourceId, imageUrl }) => answer.sourceIds.includes(sourceId) || imageUrl === url,
    );
    await sendAnswer(response, answer, fault && triggerFault(fault, answer) ? fault : undefined);
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) =>
      response.writeHead(400).end(`The fake registries failed: ${String(error)}`),
    );
  });
  // The client closes idle connections. A busy event loop could reuse one that the server closed.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    requestUrls,
    sourceAccess: {
      resolveUrl: (publisherUrl) => `${origin}/${publisherUrl.replace('://', '/')}`,
      isPermitted: () => true,
      getOperatorUrl: (sourceId) =>
        operatorSourceIds.has(sourceId) ? getOperatorUrl(sourceId) : undefined,
      requestPolicy: { sleep: () => Promise.resolve() },
    },
    publish(source, rows, options) {
      if (source.location.protocol === 'operator') operatorSourceIds.add(source.id);
      publications.set(source.id, createPublication(source, rows, options));
    },
    injectFault(source, fault) {
      const imageUrl = 'urlTemplate' in source ? stripQuery(source.urlTemplate) : null;
      const counters = { servedPageCount: 0, failureCount: 0 };
      faults.set(source.id, { ...fault, ...counters, sourceId: source.id, imageUrl });
    },
    clearFaults: () => faults.clear(),
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
