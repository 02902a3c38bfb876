import { StyleSheet } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { AppText } from '@/components/AppText';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { TextButton } from '@/components/Buttons/TextButton';
import { Notice } from '@/components/Feedback/Notice';
import { FormBody } from '@/components/Form/FormBody';
import { Card } from '@/components/Layout/Card';
import { Screen } from '@/components/Layout/Screen';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { SPACING } from '@/constants/layout';
import { useSession } from '@/context/SessionContext';
import { isAwaitingPayment } from '@/domain/purchases/order';
import { useOrders } from '@/hooks/purchases/usePurchases';
import { useRestore } from '@/hooks/purchases/useRestore';

import { OrderReference } from './OrderReference';
import { ReferenceForm } from './ReferenceForm';
import { getRestoreNotice } from './restoreNotices';

export function RestorePurchasesScreen({ navigation }: ScreenProps<'RestorePurchases'>) {
  const session = useSession();
  const { outcome, isRestoring, restore, clearOutcome } = useRestore();
  const orders = useOrders().filter((order) => order.status === 'paid' || isAwaitingPayment(order));
  const isSignedIn = session.status === 'signedIn';

  return (
    <Screen>
      <ScreenHeader title="Restore purchases" />
      <FormBody>
        {orders.length > 0 && (
          <>
            <SectionHeader title="References on this device" />
            {orders.map((order) => (
              <OrderReference
                key={order.paymentId}
                order={order}
                label={`Module ${order.module} · ${order.status === 'paid' ? 'Paid' : 'Payment not confirmed'}`}
              />
            ))}
            <AppText variant="secondary" color="textMuted">
              Keep a copy somewhere safe, and keep it private. Each works on up to five devices.
            </AppText>
          </>
        )}

        <Card style={styles.card}>
          <AppText role="heading" aria-level={2} variant="question">
            {orders.length > 0 ? 'Missing a module?' : 'Already paid?'}
          </AppText>
          <AppText color="textMuted">
            {isSignedIn
              ? `We'll look for purchases made with ${session.account.email} or on this device.`
              : "We'll look for purchases made on this device. If you bought with an account, sign in and they'll unlock."}
          </AppText>
          {outcome && <Notice {...getRestoreNotice(outcome)} isAnnounced />}
          <ActionButton label="Find my purchases" busy={isRestoring} onPress={() => restore()} />
          {!isSignedIn && (
            <TextButton
              label="Sign in"
              size="large"
              isCentered
              onPress={() => {
                clearOutcome();
                navigation.navigate('SignIn');
              }}
            />
          )}
        </Card>

        <Card style={styles.card}>
          <ReferenceForm isSignedIn={isSignedIn} />
        </Card>
      </FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
