export interface FakeRequest {
  method: string;
  url: URL;
  /** The names are in lowercase. */
  headers: Record<string, string | undefined>;
  body: Uint8Array;
}

export interface FakeResponse {
  status: number;
  headers: Record<string, string>;
  body: Uint8Array;
}

/** "lost" means that the connection breaks after the request has taken effect. */
export type FakeOutcome = FakeResponse | 'lost';

export function createTextResponse(status: number, contentType: string, text: string): FakeResponse {
  return { status, headers: { 'content-type': contentType }, body: Buffer.from(text) };
}

export function createJsonResponse(status: number, body: object): FakeResponse {
  return createTextResponse(status, 'application/json', JSON.stringify(body));
}

export function createRedirect(location: string): FakeResponse {
  return { status: 302, headers: { location }, body: new Uint8Array() };
}

export function createGraphError(status: number, code: string): FakeResponse {
  return createJsonResponse(status, { error: { code, message: `The fake server answered ${code}.` } });
}
