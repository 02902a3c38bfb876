import { useState } from 'react';

import { ScenarioCard } from '@/components/Quiz/ScenarioCard';
import { SpeechUnavailableNotice } from '@/components/Speech/SpeechUnavailableNotice';
import { useContent } from '@/context/StorageContext';
import { splitSentences } from '@/domain/speech/sentences';
import { useReadAloud } from '@/hooks/speech/useReadAloud';

export interface ScenarioProps {
  caseId: string;
  text: string;
  isCollapsible?: boolean;
}

export function Scenario({ caseId, text, isCollapsible }: ScenarioProps) {
  const { casesById } = useContent();
  const [isOpen, setIsOpen] = useState(false);
  const sentences = splitSentences(text);
  const readAloud = useReadAloud(sentences);
  const isExpanded = !isCollapsible || isOpen || readAloud.activeIndex !== null;

  function toggleScenario() {
    if (readAloud.activeIndex !== null) readAloud.toggle();
    setIsOpen(!isExpanded);
  }

  return (
    <>
      {!isCollapsible && <SpeechUnavailableNotice readAloud={readAloud} />}
      <ScenarioCard
        title={casesById.get(caseId)?.title ?? 'Scenario'}
        sentences={sentences}
        readAloud={readAloud}
        isExpanded={isExpanded}
        onToggle={isCollapsible ? toggleScenario : undefined}
      />
    </>
  );
}
