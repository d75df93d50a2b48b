/** The fields of the account forms, each set up for the keyboard and for password managers. */
import { useState } from 'react';
import { IconButton } from './Button';
import { Field } from './Field';

const verbatim = { autoCapitalize: 'none', autoCorrect: false };

export const EmailField = (props) => (
  <Field
    name="email"
    label="E-mail"
    inputMode="email"
    autoComplete="email"
    placeholder="you@school.edu"
    {...verbatim}
    {...props}
  />
);

export const CodeField = (props) => (
  <Field
    name="code"
    label="Code"
    inputMode="numeric"
    autoComplete="one-time-code"
    placeholder="6 digits"
    {...props}
  />
);

export function PasswordField({ isNew, ...props }) {
  const [shown, setShown] = useState(false);
  return (
    <Field
      name="password"
      label="Password"
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      placeholder={isNew ? 'At least 8 characters' : undefined}
      onSubmitEditing={props.form.submit}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={shown ? 'Hide characters' : 'Show characters'}
          onPress={() => setShown(!shown)}
        />
      }
      {...verbatim}
      {...props}
    />
  );
}
