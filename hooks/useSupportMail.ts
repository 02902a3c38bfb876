import { APP_VERSION, SUPPORT_EMAIL } from '@/config/environment';
import { useServices } from '@/context/ServicesContext';
import { createMailtoUrl } from '@/services/links';

/** Returns a function that opens an email to support. It resolves to false with no mail app. */
export function useSupportMail() {
  const { links } = useServices();
  return function composeSupportMail(subject: string, details: string[]): Promise<boolean> {
    const body = ['', '', '---', `App version: ${APP_VERSION}`, ...details].join('\r\n');
    return links.openUrl(createMailtoUrl({ address: SUPPORT_EMAIL, subject, body })).then(
      () => true,
      () => false,
    );
  };
}
