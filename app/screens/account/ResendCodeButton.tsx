import { useEffect, useState } from 'react';

import { TextButton } from '@/components/Buttons/TextButton';
import { useServices } from '@/context/ServicesContext';
import { formatCountdown } from '@/domain/text/formatting';
import { describeAccountError } from '@/hooks/account/accountMessages';
import { showToast } from '@/hooks/toasts';
import { useSingleFlight } from '@/hooks/useSingleFlight';

/** Each new code replaces the last, so the first is given time to arrive. */
const COOLDOWN_MS = 30_000;
const TICK_INTERVAL_MS = 1000;

export function ResendCodeButton({ email }: { email: string }) {
  const { accountApi, clock } = useServices();
  const [sentAt, setSentAt] = useState(clock.getNow);
  const [remainingMs, setRemainingMs] = useState(COOLDOWN_MS);
  const isCoolingDown = remainingMs > 0;

  // The clock is read at each tick, because timers stop while the learner is in the mail app.
  useEffect(() => {
    if (!isCoolingDown) return;
    const updateRemaining = () => setRemainingMs(sentAt + COOLDOWN_MS - clock.getNow());
    const timer = setInterval(updateRemaining, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, sentAt, isCoolingDown]);

  const resendCode = useSingleFlight(() =>
    accountApi.requestPasswordReset(email).then(
      () => {
        setSentAt(clock.getNow());
        setRemainingMs(COOLDOWN_MS);
        showToast('success', "We've sent a new code. The old one no longer works.");
      },
      (error) => showToast('error', describeAccountError(error)),
    ),
  );

  return (
    <TextButton
      icon="mail"
      label={isCoolingDown ? `Resend code in ${formatCountdown(remainingMs)}` : 'Resend code'}
      disabled={isCoolingDown}
      onPress={resendCode}
    />
  );
}
