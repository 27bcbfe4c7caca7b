export function createFakeLinking() {
  const openedUrls = [];

  async function openUrl(url) {
    openedUrls.push(url);
  }

  return { openedUrls, openUrl, openSystemSettings: () => openUrl('app-settings:') };
}
