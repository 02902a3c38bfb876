import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextButton } from '@/components/Buttons/TextButton';
import { useAnnouncement } from '@/components/Feedback/useAnnouncement';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/context/ThemeContext';

export interface ReferenceTicketProps {
  label: string;
  reference: string;
  isCopied: boolean;
  /** Says why the last Copy or Share did not work. */
  errorMessage: string | null;
  onCopy(): void;
  onShare(): void;
}

/** A payment reference, drawn as a ticket with a tear-off strip of actions. */
export function ReferenceTicket(props: ReferenceTicketProps) {
  const { label, reference, isCopied, errorMessage, onCopy, onShare } = props;
  const styles = useStyles();
  useAnnouncement(errorMessage ?? (isCopied ? 'Reference copied' : null));

  return (
    <View style={styles.ticket}>
      <View style={styles.body}>
        <AppText variant="label" color="textMuted" align="center">
          {label}
        </AppText>
        <AppText variant="heading" align="center" maxScale={1.7} selectable>
          {reference}
        </AppText>
        {errorMessage !== null && (
          <AppText variant="secondary" color="danger" align="center">
            {errorMessage}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>
        <TextButton
          icon={isCopied ? 'check' : 'copy'}
          label={isCopied ? 'Copied' : 'Copy'}
          onPress={onCopy}
        />
        <TextButton icon="share" label="Share" onPress={onShare} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ticket: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  body: { gap: SPACING.xs, padding: SPACING.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: SPACING.md,
    backgroundColor: colors.primarySurface,
  },
}));
