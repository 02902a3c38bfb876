import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ActionButton, type ActionButtonProps } from '@/components/Buttons/ActionButton';
import { Notice } from '@/components/Feedback/Notice';
import { FormBody } from '@/components/Form/FormBody';
import { Screen } from '@/components/Layout/Screen';
import { ScreenFooter } from '@/components/Layout/ScreenFooter';
import { ScreenHeader } from '@/components/Layout/ScreenHeader';
import { COLUMN_MAX_WIDTH, SPACING } from '@/constants/layout';

export interface AccountFormScreenProps {
  title: string;
  introduction: string;
  form: { submit(): void; isSubmitting: boolean; failureMessage: string | null };
  submitButton: Pick<ActionButtonProps, 'label' | 'variant' | 'disabled'>;
  children: ReactNode;
}

export function AccountFormScreen(props: AccountFormScreenProps) {
  const { title, introduction, form, submitButton, children } = props;
  const footer = (
    <>
      {/* Beside the button, so that it is seen however far the form has scrolled. */}
      {form.failureMessage !== null && (
        <View style={styles.failure}>
          <Notice tone="danger" icon="alert-circle" message={form.failureMessage} isAnnounced />
        </View>
      )}
      <ScreenFooter
        primary={<ActionButton {...submitButton} busy={form.isSubmitting} onPress={form.submit} />}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader />
      <FormBody footer={footer}>
        <View style={styles.heading}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textMuted">{introduction}</AppText>
        </View>
        {children}
      </FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, marginBottom: SPACING.sm },
  failure: {
    width: '100%',
    maxWidth: COLUMN_MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
