import { useServices } from '@/context/ServicesContext';

import { showToast } from './toasts';
import { useSingleFlight } from './useSingleFlight';

/** Returns a function that opens a web page in the browser, or says why it cannot. */
export function useOpenExternalLink(): (url: string) => void {
  const { connectivity, links } = useServices();

  return useSingleFlight(async (url: string) => {
    // Where the network state is unknown, the browser finds out for itself.
    const isOnline = await connectivity.isOnline().catch(() => true);
    if (!isOnline) {
      showToast('info', 'Needs internet. Connect, then try the link again.');
      return;
    }
    await links.openUrl(url).catch(() => showToast('error', "We couldn't open your browser."));
  });
}
