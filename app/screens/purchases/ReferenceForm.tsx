import { Controller, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ActionButton } from '@/components/Buttons/ActionButton';
import { Notice } from '@/components/Feedback/Notice';
import { TextField } from '@/components/Form/TextField';
import { getReferenceError } from '@/domain/purchases/paymentReference';
import { useRestore } from '@/hooks/purchases/useRestore';

import { getRestoreNotice } from './restoreNotices';

export function ReferenceForm({ isSignedIn }: { isSignedIn: boolean }) {
  const { outcome, isRestoring, restore, clearOutcome } = useRestore();
  const { control, handleSubmit } = useForm({ defaultValues: { reference: '' } });
  const submit = handleSubmit(({ reference }) => {
    Keyboard.dismiss();
    restore(reference);
  });

  return (
    <>
      <Controller
        control={control}
        name="reference"
        rules={{ validate: (value) => getReferenceError(value) ?? true }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Payment reference"
            hint={
              isSignedIn
                ? 'This also adds the purchase to your account.'
                : 'You were shown it after paying.'
            }
            placeholder="XXXX-XXXX-XXXX-XXXX"
            autoCapitalize="characters"
            autoComplete="off"
            returnKeyType="go"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={(value) => {
              field.onChange(value);
              clearOutcome();
            }}
            onBlur={field.onBlur}
            onSubmitEditing={() => void submit()}
          />
        )}
      />
      {outcome && <Notice {...getRestoreNotice(outcome)} isAnnounced />}
      <ActionButton
        label="Use this reference"
        variant="secondary"
        busy={isRestoring}
        onPress={submit}
      />
    </>
  );
}
