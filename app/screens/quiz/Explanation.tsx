import { useNavigation } from '@react-navigation/native';

import { ExplanationCard } from '@/components/Quiz/ExplanationCard';
import { useContent } from '@/context/StorageContext';
import { getFeedback } from '@/domain/attempts/feedback';
import type { Question } from '@/domain/content/question';
import { useReportQuestion } from '@/hooks/quiz/useReportQuestion';
import { useReadAloud } from '@/hooks/speech/useReadAloud';

export interface ExplanationProps {
  question: Question;
  chosenIndex: number | null;
}

export function Explanation({ question, chosenIndex }: ExplanationProps) {
  const navigation = useNavigation();
  const { studyTopicsById } = useContent();
  const reportQuestion = useReportQuestion();
  const feedback = getFeedback(question, chosenIndex);
  const { verdict, sentences, chosenNote } = feedback;
  const readAloud = useReadAloud([verdict, ...sentences, ...(chosenNote ? [chosenNote.text] : [])]);
  const topicId = question.studyTopicId;

  return (
    <ExplanationCard
      question={question}
      feedback={feedback}
      readAloud={readAloud}
      studyTopicTitle={studyTopicsById.get(topicId)?.title}
      onOpenStudyTopic={() => navigation.navigate('StudyTopic', { topicId })}
      onReport={() => reportQuestion(question.id)}
    />
  );
}
