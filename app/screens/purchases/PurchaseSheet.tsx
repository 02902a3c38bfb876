import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BusIllustration } from '@/components/Brand/BusIllustration';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { Notice } from '@/components/Feedback/Notice';
import { Icon } from '@/components/Icon';
import { Badge } from '@/components/Indicators/Badge';
import { Sheet } from '@/components/Sheets/Sheet';
import { SPACING } from '@/constants/layout';
import { useContent } from '@/context/StorageContext';
import { useTheme } from '@/context/ThemeContext';
import type { ModuleId } from '@/domain/access/access';
import { describeModule } from '@/domain/access/moduleDescription';
import { getModuleProvenance } from '@/domain/content/provenance';
import { usePurchase } from '@/hooks/purchases/usePurchase';
import { OFFLINE_MESSAGE } from '@/hooks/toasts';

const STATUS_MESSAGES: Record<string, string> = {
  offline: OFFLINE_MESSAGE,
  unavailable: "Purchases aren't available right now. Please try again later.",
  cancelled: 'Purchase not completed',
  failed: 'Purchase not completed',
  pending: "We'll unlock as soon as payment confirms",
};

export interface PurchaseSheetProps {
  moduleId: ModuleId;
  onUnlocked(): void;
  onClose(): void;
}

export function PurchaseSheet({ moduleId, onUnlocked, onClose }: PurchaseSheetProps) {
  const content = useContent();
  const { isStacked } = useTheme();
  const { priceQuery, status, buy } = usePurchase(moduleId);
  const { name, title, contents } = describeModule(moduleId, content);
  const price = priceQuery.data;
  const message = STATUS_MESSAGES[status] ?? STATUS_MESSAGES[price?.status ?? ''];

  return (
    <Sheet title={`Unlock ${name}`} header={<Badge label={name} />} onClose={onClose}>
      <View style={styles.row}>
        <AppText role="heading" variant="question" style={styles.text}>
          {title}
        </AppText>
        {!isStacked && <BusIllustration width={96} />}
      </View>
      {contents.map((item) => (
        <View key={item} style={styles.row}>
          <Icon name="check-circle" color="primary" />
          <AppText style={styles.text}>{item}</AppText>
        </View>
      ))}
      <AppText variant="secondary" color="textMuted">
        {getModuleProvenance(moduleId, content.theoryBankEdition)}
      </AppText>
      {message !== undefined && <Notice tone="warning" message={message} isAnnounced />}
      {status === 'paid' ? (
        <ActionButton label="Continue" onPress={onUnlocked} />
      ) : (
        <ActionButton
          label={price?.status === 'priced' ? `Buy for ${price.formattedPrice}` : 'Buy'}
          busy={priceQuery.isPending || status === 'waiting'}
          onPress={buy}
        />
      )}
      <AppText variant="secondary" color="textMuted" align="center">
        One payment. No subscription.
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
