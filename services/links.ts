import { openURL } from 'expo-linking';

export interface MailDraft {
  address: string;
  subject: string;
  body: string;
}

export interface Links {
  /** Opens the system browser or mail app. Rejects where no app can open `url`. */
  openUrl(url: string): Promise<void>;
}

export const deviceLinks: Links = {
  async openUrl(url) {
    await openURL(url);
  },
};

export function createMailtoUrl({ address, subject, body }: MailDraft): string {
  return `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
}
