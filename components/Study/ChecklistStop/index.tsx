import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ActionButton } from '@/components/Buttons/ActionButton';
import { TextButton } from '@/components/Buttons/TextButton';
import { Touchable } from '@/components/Buttons/Touchable';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/Layout/Card';
import { ExternalLink } from '@/components/Study/ExternalLink';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import type { ChecklistStep } from '@/domain/content/checklistStep';

export interface ChecklistStopProps {
  step: ChecklistStep;
  isDone: boolean;
  isExpanded: boolean;
  onSetExpanded(isExpanded: boolean): void;
  onSetDone(isDone: boolean): void;
  onOpenLink(url: string): void;
  onOpenGuide(guideId: string): void;
}

/** A checklist step beside its marker on the route line. */
export function ChecklistStop(props: ChecklistStopProps) {
  const { step, isDone, isExpanded, onSetExpanded, onSetDone, onOpenLink, onOpenGuide } = props;
  const { externalUrl, guideId } = step;
  const { isStacked } = useTheme();

  return (
    <Card style={[styles.stop, isExpanded ? styles.expanded : styles.collapsed]}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => onSetExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.titles}>
          <AppText variant="bodyStrong" maxScale={1.7}>
            {step.title}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {step.summary}
          </AppText>
        </View>
        {!isStacked && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
      </Touchable>
      {isExpanded && (
        <View>
          <AppText variant="secondary" style={styles.body}>
            {step.body}
          </AppText>
          {externalUrl && (
            <ExternalLink
              label={step.linkLabel ?? 'Open the official page'}
              onPress={() => onOpenLink(externalUrl)}
            />
          )}
          {guideId && (
            <TextButton
              icon="book-open"
              label="Read the guide"
              onPress={() => onOpenGuide(guideId)}
            />
          )}
          <ActionButton
            variant="secondary"
            style={styles.doneButton}
            label={isDone ? 'Mark as not done' : 'Mark as done'}
            onPress={() => onSetDone(!isDone)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stop: { paddingTop: 0, paddingBottom: SPACING.xs, paddingRight: SPACING.md },
  expanded: { paddingLeft: 14 },
  collapsed: {
    paddingLeft: SPACING.xs,
    backgroundColor: 'transparent',
    borderColor: 'transparent',
  },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingTop: 10,
  },
  titles: { flex: 1, gap: 2 },
  doneButton: { minHeight: MIN_TOUCH_SIZE, marginTop: SPACING.xs, marginBottom: 10 },
  body: { marginBottom: SPACING.xs },
});
