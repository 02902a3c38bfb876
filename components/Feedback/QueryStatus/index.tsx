import { View } from 'react-native';

import { ActionButton } from '@/components/Buttons/ActionButton';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

export interface QueryStatusProps {
  query: { isError: boolean; refetch(): unknown };
}

/** Stands in for a query's data: a skeleton while it loads, or the error with a retry. */
export function QueryStatus({ query }: QueryStatusProps) {
  const styles = useStyles();

  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle"
        iconTone="danger"
        title="We couldn't load this"
        message="Your saved progress is safe. Try again, or restart the app if it keeps happening."
      >
        <ActionButton label="Try again" onPress={query.refetch} />
      </EmptyState>
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {[128, 64, 64, 64].map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  skeleton: { gap: SPACING.md },
  block: { borderRadius: RADIUS.card, backgroundColor: colors.surfaceMuted },
}));
