import { IconButton } from '@/components/Buttons/IconButton';
import { useMarks } from '@/hooks/data/useMarks';

export function BookmarkButton({ questionId }: { questionId: string }) {
  const { markedIds, setMark } = useMarks('bookmark');
  const isBookmarked = markedIds.has(questionId);
  return (
    <IconButton
      icon="bookmark"
      label={isBookmarked ? 'Remove bookmark' : 'Bookmark this question'}
      color="primary"
      isActive={isBookmarked}
      onPress={() => setMark(questionId, !isBookmarked)}
    />
  );
}
