import { reloadAppAsync } from 'expo';
import { useState } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/Buttons/ActionButton';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { Notice } from '@/components/Feedback/Notice';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { SUPPORT_EMAIL } from '@/config/environment';
import { ThemeProvider } from '@/context/ThemeContext';
import { useSupportMail } from '@/hooks/useSupportMail';

const REPORTED_FRAME_COUNT = 5;

export function ErrorScreen({ error }: FallbackProps) {
  const composeSupportMail = useSupportMail();
  const [hasMailApp, setHasMailApp] = useState(true);

  async function reportError() {
    setHasMailApp(await composeSupportMail('Nearside stopped working', describeError(error)));
  }

  return (
    <ThemeProvider>
      <Screen>
        <ScreenBody contentContainerStyle={styles.body}>
          <EmptyState
            title="Something went wrong"
            message="Everything you've answered is saved. Restart to carry on. If it happens again, check that your device has free storage."
          >
            <ActionButton label="Restart" onPress={() => void reloadAppAsync()} />
            <ActionButton label="Email us about it" variant="secondary" onPress={reportError} />
            {!hasMailApp && (
              <Notice message={`No mail app found. Write to ${SUPPORT_EMAIL}.`} isAnnounced />
            )}
          </EmptyState>
        </ScreenBody>
      </Screen>
    </ThemeProvider>
  );
}

/** Leaves out the error's message, which could quote an answer or an email address. */
function describeError(error: unknown): string[] {
  if (!(error instanceof Error)) return ['Error: unknown'];
  const frames = (error.stack ?? '').split('\n').filter((line) => /^\s+at /.test(line));
  return [`Error: ${error.name}`, ...frames.slice(0, REPORTED_FRAME_COUNT)];
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center' },
});
