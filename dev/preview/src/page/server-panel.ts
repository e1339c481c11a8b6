import { fetchServerInfo } from '../device/server-info';
import { getElement } from './elements';

const HEALTH_CHECK_INTERVAL_MS = 3000;

function renderFailure(reason: string | null): void {
  getElement('#server-failure', HTMLElement).hidden = reason === null;
  getElement('#server-failure-reason', HTMLElement).textContent = reason;
}

async function checkHealth(serverUrl: string): Promise<void> {
  const failure = await fetch(`${serverUrl}/health`).then(
    (response) => (response.ok ? null : 'It reports a failure. Check that PostgreSQL is running.'),
    () => 'It does not answer. Start it with npm run dev.',
  );
  renderFailure(failure);
  setTimeout(() => void checkHealth(serverUrl), HEALTH_CHECK_INTERVAL_MS);
}

/** Shows the server's address and its mail inbox, or why the server is not running. */
export async function setUpServerPanel(): Promise<void> {
  const { serverUrl, inboxUrl, startFailure } = await fetchServerInfo(location.origin);
  getElement('#server-url', HTMLElement).textContent = serverUrl;
  renderFailure(startFailure);
  if (startFailure !== null) return;

  const inboxFrame = getElement('#inbox', HTMLIFrameElement);
  inboxFrame.src = inboxUrl;
  inboxFrame.hidden = false;
  await checkHealth(serverUrl);
}
