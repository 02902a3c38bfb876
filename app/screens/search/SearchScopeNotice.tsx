import { Notice } from '@/components/Feedback/Notice';
import { useAccess } from '@/hooks/data/useAccess';

export function SearchScopeNotice() {
  const { ownedModules } = useAccess();
  if (ownedModules.includes(1) && ownedModules.includes(2)) return null;
  return (
    <Notice
      tone="neutral"
      icon="lock"
      message="Search covers every study topic and guide, and the questions and cases that are free or unlocked."
    />
  );
}
