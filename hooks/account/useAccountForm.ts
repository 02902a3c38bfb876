import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { describeAccountError } from './accountMessages';
import { useSingleFlight } from '../useSingleFlight';

/** A form that calls the server. A failure keeps what was typed, and shows until the next edit. */
export function useAccountForm<Values extends FieldValues>(
  defaultValues: DefaultValues<Values>,
  onSubmit: (values: Values) => Promise<void>,
) {
  const { control, handleSubmit, setFocus, getValues, subscribe } = useForm<Values>({
    defaultValues,
    mode: 'onTouched',
  });
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => setFailureMessage(null) }),
    [subscribe],
  );

  async function sendValues(values: Values) {
    Keyboard.dismiss();
    setFailureMessage(null);
    setIsSubmitting(true);
    await onSubmit(values).catch((error) => setFailureMessage(describeAccountError(error)));
    setIsSubmitting(false);
  }

  const submit = useSingleFlight(() => handleSubmit(sendValues)());
  return { control, setFocus, getValues, submit, isSubmitting, failureMessage };
}
