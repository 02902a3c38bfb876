import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { useAnnouncement } from '@/components/Feedback/useAnnouncement';
import { Card } from '@/components/Layout/Card';
import { Screen } from '@/components/Layout/Screen';
import { ScreenBody } from '@/components/Layout/ScreenBody';
import { ScreenFooter } from '@/components/Layout/ScreenFooter';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { APP_VERSION, SUPPORT_EMAIL } from '@/config/environment';
import { useStorage } from '@/context/StorageContext';
import { showToast } from '@/hooks/toasts';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useSupportMail } from '@/hooks/useSupportMail';

const NO_MAIL_APP_TITLE = 'No mail app found';

async function copyAddress() {
  const wasCopied = await setStringAsync(SUPPORT_EMAIL).catch(() => false);
  if (wasCopied) showToast('success', 'Address copied');
  else showToast('error', "We couldn't copy the address. Please type it in.");
}

export function ContactScreen() {
  const { deviceId } = useStorage();
  const composeSupportMail = useSupportMail();
  const [hasMailApp, setHasMailApp] = useState(true);
  useAnnouncement(hasMailApp ? null : NO_MAIL_APP_TITLE);

  const writeEmail = useSingleFlight(async () => {
    setHasMailApp(await composeSupportMail('Nearside support', [`Device id: ${deviceId}`]));
  });

  return (
    <Screen>
      <ScreenHeader title="Contact" />
      <ScreenBody>
        {hasMailApp ? (
          <EmptyState
            title="How can we help?"
            message="Ask a question, tell us about a mistake, or get help with a purchase."
          />
        ) : (
          <EmptyState
            icon="mail"
            title={NO_MAIL_APP_TITLE}
            message="Write to us from any email service, at this address."
          >
            <AppText variant="bodyStrong" align="center" maxScale={1.2} selectable>
              {SUPPORT_EMAIL}
            </AppText>
          </EmptyState>
        )}
        <SectionHeader title={hasMailApp ? 'Added to your email' : 'Please include'} />
        <Card>
          <Detail label="App version" value={APP_VERSION} />
          <Detail label="Device id" value={deviceId} />
        </Card>
        <AppText variant="secondary" color="textMuted">
          The device id is a random code that this app made. Your answers and scores aren&apos;t
          sent.
        </AppText>
      </ScreenBody>
      <ScreenFooter
        primary={
          hasMailApp ? (
            <ActionButton icon="mail" label="Write an email" onPress={writeEmail} />
          ) : (
            <ActionButton icon="copy" label="Copy address" onPress={copyAddress} />
          )
        }
      />
    </Screen>
  );
}

function Detail({ label, value }: { label: string; value: string }) {
  return (
    <View>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <AppText variant="secondary" selectable>
        {value}
      </AppText>
    </View>
  );
}
