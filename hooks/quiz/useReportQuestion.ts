import { SUPPORT_EMAIL } from '@/config/environment';
import { useContent } from '@/context/StorageContext';

import { showToast } from '../toasts';
import { useSupportMail } from '../useSupportMail';

export function useReportQuestion(): (questionId: string) => Promise<void> {
  const { contentVersion } = useContent();
  const composeSupportMail = useSupportMail();

  return async function reportQuestion(questionId) {
    const wasOpened = await composeSupportMail(`Problem with question ${questionId}`, [
      `Question: ${questionId}`,
      `Content version: ${contentVersion}`,
    ]);
    if (!wasOpened) {
      showToast('info', `No mail app found. Email ${SUPPORT_EMAIL} and quote ${questionId}.`);
    }
  };
}
