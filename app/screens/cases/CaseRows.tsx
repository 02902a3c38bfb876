import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/Indicators/Badge';
import { PassBadge } from '@/components/Indicators/PassBadge';
import { getPercentageTone } from '@/components/Indicators/percentageTone';
import { ListRow } from '@/components/List/ListRow';
import { CASE_SUBJECT_ICONS } from '@/components/Quiz/topicIcons';
import { describeProgress } from '@/domain/attempts/attemptTitle';
import type { ItemStatus } from '@/domain/attempts/history';
import { CASE_MOCK } from '@/domain/attempts/mockRules';
import type { CaseMock, CaseSummary } from '@/domain/content/catalogue';
import { getPercentage } from '@/domain/statistics/percentage';
import { formatCount } from '@/domain/text/formatting';
import type { AccessGate } from '@/hooks/data/useAccess';

interface RowProps {
  status: ItemStatus | undefined;
  gate: AccessGate;
}

export function CaseRow({ caseStudy, status, gate }: RowProps & { caseStudy: CaseSummary }) {
  const navigation = useNavigation();
  const { id: caseId, questionCount } = caseStudy;
  const target = { kind: 'caseStudy', refId: caseId } as const;
  const bestScore = status?.bestAttempt?.score;
  const isFreeTrial = caseStudy.freeTrial && gate.isLocked({ kind: 'caseMock' });
  const size = `${isFreeTrial ? 'Free · ' : ''}${formatCount(questionCount, 'question')}`;

  return (
    <ListRow
      icon={CASE_SUBJECT_ICONS[caseStudy.subject]}
      title={caseStudy.title}
      subtitle={describeRunningAttempt(status) ?? size}
      trailing={
        bestScore !== undefined && (
          <Badge
            label={`Best ${bestScore}/${questionCount}`}
            tone={getPercentageTone(getPercentage(bestScore, questionCount))}
          />
        )
      }
      isLocked={gate.isLocked(target)}
      onPress={() =>
        gate.openWithAccess(target, () => navigation.navigate('CaseStudy', { caseId }))
      }
    />
  );
}

export function CaseMockRow({ mock, status, gate }: RowProps & { mock: CaseMock }) {
  const navigation = useNavigation();
  const mockNo = String(mock.mockNo);
  const target = { kind: 'caseMock' } as const;
  const best = status?.bestAttempt;
  const summary = best
    ? `Best ${best.score}/${best.maxScore}`
    : `${CASE_MOCK.questionCount} questions · Not taken`;

  return (
    <ListRow
      icon="clipboard"
      title={`Case mock ${mockNo}`}
      subtitle={describeRunningAttempt(status) ?? summary}
      trailing={best && <PassBadge passed={best.passed === true} />}
      isLocked={gate.isLocked(target)}
      onPress={() => gate.openWithAccess(target, () => navigation.navigate('CaseMock', { mockNo }))}
    />
  );
}

function describeRunningAttempt(status: ItemStatus | undefined): string | null {
  const attempt = status?.runningAttempt;
  return attempt ? `In progress · ${describeProgress(attempt)}` : null;
}
