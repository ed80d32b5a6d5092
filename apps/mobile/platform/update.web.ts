const RELOADED_KEY = 'reloadedFor';

export async function loadNewBuild(): Promise<void> {
  // The service worker would answer with the old page. The new page registers its own.
  const registration = await navigator.serviceWorker?.getRegistration().catch(() => undefined);
  await registration?.unregister();
  location.reload();
}

export function loadNewBuildOnce(reason: string): void {
  // Session storage belongs to one tab, and each tab has to reload.
  try {
    if (sessionStorage.getItem(RELOADED_KEY) === reason) return;
    sessionStorage.setItem(RELOADED_KEY, reason);
  } catch {
    // A reload that is not recorded could repeat for ever.
    return;
  }
  void loadNewBuild();
}
