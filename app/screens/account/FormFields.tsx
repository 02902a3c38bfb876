import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { CodeField } from '@/components/Form/CodeField';
import { PasswordRequirements } from '@/components/Form/PasswordRequirements';
import { TextField } from '@/components/Form/TextField';
import {
  DELETION_PHRASE,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_LENGTH,
  validateCurrentPassword,
  validateDeletionPhrase,
  validateEmail,
  validateNewPassword,
  validateResetCode,
  type Validator,
} from '@/domain/account/credentials';

interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Called by the keyboard's return key, or by a code's last digit. */
  onDone(): void;
}

function useInputProps<Values extends FieldValues>(props: FieldProps<Values>, validate: Validator) {
  const { control, name } = props;
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const value: string = field.value;
  return {
    ref: field.ref,
    value,
    error: fieldState.error?.message,
    onChangeText: field.onChange,
    // An error for an empty field would move the link that the learner has left it to tap.
    onBlur: value === '' ? undefined : field.onBlur,
  };
}

export function EmailField<Values extends FieldValues>(
  props: FieldProps<Values> & { isLastField?: boolean },
) {
  return (
    <TextField
      {...useInputProps(props, validateEmail)}
      label="Email"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      enterKeyHint={props.isLastField ? 'go' : 'next'}
      submitBehavior="submit"
      onSubmitEditing={() => props.onDone()}
    />
  );
}

export function CurrentPasswordField<Values extends FieldValues>(props: FieldProps<Values>) {
  return (
    <TextField
      {...useInputProps(props, validateCurrentPassword)}
      label="Password"
      isPassword
      autoComplete="current-password"
      enterKeyHint="go"
      onSubmitEditing={() => props.onDone()}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: FieldProps<Values> & { label: string },
) {
  const inputProps = useInputProps(props, validateNewPassword);
  return (
    <TextField
      {...inputProps}
      label={props.label}
      hint={<PasswordRequirements password={inputProps.value} />}
      isPassword
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH}; maxlength: ${MAX_PASSWORD_LENGTH};`}
      enterKeyHint="go"
      onSubmitEditing={() => props.onDone()}
    />
  );
}

export function ResetCodeField<Values extends FieldValues>(props: FieldProps<Values>) {
  const inputProps = useInputProps(props, validateResetCode);

  function handleChange(code: string) {
    inputProps.onChangeText(code);
    if (code.length === RESET_CODE_LENGTH) props.onDone();
  }

  return (
    <CodeField
      {...inputProps}
      label="Code"
      digitCount={RESET_CODE_LENGTH}
      onChangeText={handleChange}
    />
  );
}

export function DeletionPhraseField<Values extends FieldValues>(props: FieldProps<Values>) {
  return (
    <TextField
      {...useInputProps(props, validateDeletionPhrase)}
      label={`Type ${DELETION_PHRASE} to confirm`}
      autoCapitalize="characters"
      autoComplete="off"
      enterKeyHint="done"
      onSubmitEditing={() => props.onDone()}
    />
  );
}
