import { AppText } from '@/components/AppText';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { TextButton } from '@/components/Buttons/TextButton';
import { Notice } from '@/components/Feedback/Notice';
import { ModuleSummary } from '@/components/Purchases/ModuleSummary';
import { useContent } from '@/context/StorageContext';
import type { ModuleId } from '@/domain/access/access';
import { describeModule } from '@/domain/access/moduleDescription';
import { getModuleProvenance } from '@/domain/content/provenance';
import { usePrice } from '@/hooks/purchases/usePrice';

import {
  CONNECTION_NOTICES,
  OPEN_ORDER_NOTICE,
  PURCHASE_NOTICES,
  type PurchaseProblem,
} from './purchaseNotices';

export interface PurchaseOfferProps {
  moduleId: ModuleId;
  /** Whether an earlier checkout may still be paid. */
  hasOpenOrder: boolean;
  /** How the last checkout ended. */
  problem: PurchaseProblem | null;
  isOpening: boolean;
  onBuy(): void;
  onRestore(): void;
}

export function PurchaseOffer(props: PurchaseOfferProps) {
  const { moduleId, hasOpenOrder, problem, isOpening, onBuy, onRestore } = props;
  const content = useContent();
  const { formattedPrice, failure, isLoading, reloadPrice } = usePrice(moduleId);
  const { title, contents } = describeModule(moduleId, content);
  const shownProblem = isOpening ? null : (problem ?? failure);
  const isResuming = hasOpenOrder && (problem === null || problem in CONNECTION_NOTICES);

  function handleBuy() {
    if (formattedPrice === null) reloadPrice();
    onBuy();
  }

  function getBuyLabel(): string {
    if (isOpening) return 'Opening checkout';
    if (isResuming) return 'Go back to checkout';
    if (isLoading) return 'Getting the price';
    return formattedPrice === null ? 'Buy' : `Buy for ${formattedPrice}`;
  }

  return (
    <>
      <ModuleSummary
        title={title}
        contents={contents}
        provenance={getModuleProvenance(moduleId, content.theoryBankEdition)}
      />
      {isResuming && <Notice {...OPEN_ORDER_NOTICE} />}
      {shownProblem && <Notice {...PURCHASE_NOTICES[shownProblem]} isAnnounced />}
      <ActionButton
        label={getBuyLabel()}
        variant={isResuming ? 'secondary' : 'primary'}
        busy={isLoading || isOpening}
        onPress={handleBuy}
      />
      <AppText variant="secondary" color="textMuted" align="center">
        One payment. No subscription.
      </AppText>
      <TextButton label="Restore purchases" size="large" isCentered onPress={onRestore} />
    </>
  );
}
