import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Share } from 'react-native';

import type { Order } from '@/domain/purchases/order';

type SavingStatus = 'idle' | 'copied' | 'copyFailed' | 'shareFailed';

const ERROR_MESSAGES: Partial<Record<SavingStatus, string>> = {
  copyFailed: "We couldn't copy it. Write it down instead.",
  shareFailed: "We couldn't share it. Copy it instead.",
};

export function useReferenceSaving({ reference, module }: Order) {
  const [status, setStatus] = useState<SavingStatus>('idle');

  return {
    isCopied: status === 'copied',
    errorMessage: ERROR_MESSAGES[status] ?? null,

    async copyReference() {
      const isCopied = await setStringAsync(reference).catch(() => false);
      setStatus(isCopied ? 'copied' : 'copyFailed');
    },

    async shareReference() {
      const message = `My Nearside payment reference for Module ${module}: ${reference}`;
      await Share.share({ message }).catch(() => setStatus('shareFailed'));
    },
  };
}
