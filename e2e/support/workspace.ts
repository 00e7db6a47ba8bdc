import { SERVER_URL, STAND_IN_URL } from './environment';

/** The local parts of the addresses in `dev/accounts.json`. */
type AccountName = 'nadia' | 'jonas' | 'olena' | 'lucia' | 'tom' | 'grace' | 'felix';

export interface Account {
  id: string;
  email: string;
  password: string;
  displayName: string;
  token: string;
}

export interface Workspace {
  accounts: Record<AccountName, Account>;
  projectIds: Record<string, string>;
  taskIds: Record<string, string>;
  conversationIds: Record<string, string>;
}

async function fetchJson<Result>(url: string, options?: RequestInit): Promise<Result> {
  const response = await fetch(url, options);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`${options?.method ?? 'GET'} ${url} returned ${response.status}: ${body}`);
  }
  return JSON.parse(body || 'null');
}

function buildJsonRequest(method: string, body: unknown, token?: string): RequestInit {
  const headers = { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` };
  return { method, headers, body: JSON.stringify(body) };
}

/** Calls the API as `account`, and throws on an error status. */
export function callApi<Result = { id: string }>(
  account: Account,
  method: string,
  path: string,
  body?: unknown,
): Promise<Result> {
  return fetchJson(SERVER_URL + path, buildJsonRequest(method, body, account.token));
}

export function callStandIn<Result>(method: string, path: string, body?: unknown): Promise<Result> {
  return fetchJson(STAND_IN_URL + path, buildJsonRequest(method, body));
}

export function createWorkspace(hasDemoContent: boolean, readLanguage: string): Promise<Workspace> {
  const query = `has_demo_content=${hasDemoContent}&read_language=${readLanguage}`;
  return callStandIn('POST', `/fixtures/workspaces?${query}`);
}
