import type { SystemService } from '@mining-claims/app/src/platform/system';

export const browserSystem: SystemService = {
  shareText: (text) => navigator.clipboard.writeText(text),
  async shareFile({ uri }) {
    const [href, fileName = ''] = uri.split('#');
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  copyText: (text) => navigator.clipboard.writeText(text),
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async openAppSettings() {
    alert('On a phone, this opens the app’s page in Settings.');
  },
  async setScreenKeptOn() {},
  playSelectionHaptic() {},
  createUuid: () => crypto.randomUUID(),
};
