// Only the web build imports this.

/** Undefined in development, and on plain http anywhere but localhost. */
export const serviceWorkers = (): ServiceWorkerContainer | undefined =>
  __DEV__ ? undefined : navigator.serviceWorker;

/** Installs it, or has it look for a new release. The app works without one. */
export async function startServiceWorker(): Promise<void> {
  await serviceWorkers()
    ?.register("/app/service-worker.js")
    .catch(console.warn);
}

export async function activeServiceWorker(): Promise<
  ServiceWorkerRegistration | undefined
> {
  const registration = await serviceWorkers()
    ?.getRegistration()
    .catch(() => undefined);
  return registration?.active ? registration : undefined;
}
