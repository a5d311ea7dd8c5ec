import type { Toasts } from '../toast';

const SCRIPT = '/service-worker.js';

/** Or the next program on a local port would stay hidden behind this app. */
async function unregisterIfGone(
  registration: ServiceWorkerRegistration
): Promise<void> {
  const reply = await fetch(SCRIPT, { cache: 'no-store' }).catch(() => null);
  const isPage =
    reply?.ok && reply.headers.get('Content-Type')?.includes('html');
  if (reply?.status === 404 || isPage) await registration.unregister();
}

function offerNewReleases(
  registration: ServiceWorkerRegistration,
  toasts: Toasts
): void {
  const running = registration.active!;
  // Its files are about to be deleted, in whichever tab the user agreed.
  running.addEventListener('statechange', () => {
    if (running.state === 'redundant') location.reload();
  });

  function offer(): void {
    registration.installing?.addEventListener('statechange', offer);
    if (registration.waiting?.state !== 'installed') return;
    toasts.show({
      tone: 'success',
      text: (t) => t('common.newRelease.ready'),
      action: {
        label: 'common.newRelease.reload',
        run: () => registration.waiting?.postMessage('activate'),
      },
    });
  }
  function look(): void {
    if (document.hidden) return;
    offer();
    registration.update().catch(() => unregisterIfGone(registration));
  }
  registration.addEventListener('updatefound', offer);
  // An installed app may go weeks without a launch.
  document.addEventListener('visibilitychange', look);
  look();
}

/** Stores the app's files in the browser, and offers each new release. */
export function keepAppOffline(toasts: Toasts): void {
  // Browsers have service workers only on https and on localhost.
  const { serviceWorker } = navigator;
  if (__DEV__ || !serviceWorker) return;
  const register = (): void =>
    void serviceWorker.register(SCRIPT).catch(() => undefined);
  register();
  // An installation that was cut off goes on with the files that it lacks.
  addEventListener('online', register);
  void serviceWorker.ready.then((ready) => offerNewReleases(ready, toasts));
}
