/** Text inputs, and the label and error that go around any input. */
import { useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';
import { fonts, radius, type } from '../constants/theme';
import { useAnnouncement } from '../hooks/announcement';
import { useAutoFocus } from '../hooks/autoFocus';
import { makeStyles, useColors } from '../hooks/theme';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export function FieldError({ error }) {
  useAnnouncement(error);
  if (!error) return null;
  return (
    <Text role="alert" size="caption" color="red">
      {error}
    </Text>
  );
}

export const Labelled = ({ label, error, grow, children }) => (
  <Stack gap={4} grow={grow}>
    <Text bold size="caption">
      {label}
    </Text>
    {children}
    <FieldError error={error} />
  </Stack>
);

/** The rounded box of an input. */
export function InputBox({ focused, invalid, style, ...props }) {
  const styles = useStyles();
  return (
    <Row
      gap={0}
      style={[styles.box, focused && styles.focused, invalid && styles.invalid, style]}
      {...props}
    />
  );
}

/** A bare input. `big` sets it in the figure typeface; `trailing` sits inside its right edge. */
export function Input({
  ref,
  label,
  icon,
  prefix,
  trailing,
  big,
  invalid,
  autoFocus,
  onBlur,
  style,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const inputRef = useRef(null);
  const initialFocus = useAutoFocus(inputRef, autoFocus);
  useImperativeHandle(ref, () => inputRef.current);

  return (
    <InputBox focused={focused} invalid={invalid} style={[trailing && styles.flush, style]}>
      {icon && <Icon name={icon} color="muted" size={18} />}
      {prefix && !props.value?.includes(prefix) && (
        <Text
          aria-hidden
          amount
          size={big ? 'figure' : 'body'}
          color={props.value ? 'ink' : 'placeholder'}
        >
          {prefix}
        </Text>
      )}
      <TextInput
        ref={inputRef}
        autoFocus={initialFocus.autoFocus}
        aria-label={label}
        aria-invalid={invalid}
        maxFontSizeMultiplier={big ? 1.4 : 2}
        placeholderTextColor={colors.placeholder}
        style={[styles.input, big && styles.big, icon && styles.afterIcon]}
        onFocus={() => {
          setFocused(true);
          initialFocus.markFocused();
        }}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        {...props}
      />
      {trailing}
    </InputBox>
  );
}

/** The props that bind an `Input` to a field of a form, and that field's error. */
export function useFormInput(form, name) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onBlur, onChange: onChangeText } = field;
  return [
    { ref, value, onBlur, onChangeText, invalid: fieldState.invalid },
    fieldState.error?.message,
  ];
}

/** A labelled text field of a form from `useSubmitForm`. */
export function Field({ form, name, label, grow, ...props }) {
  const [binding, error] = useFormInput(form, name);
  return (
    <Labelled label={label} error={error} grow={grow}>
      <Input label={label} {...binding} {...props} />
    </Labelled>
  );
}

/** The props that make an input's return key focus the field `name` and keep the keyboard open. */
export const getNextFieldProps = (form, name) => ({
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => form.setFocus(name),
});

export const DOLLARS_INPUT = { prefix: '$', inputMode: 'decimal', placeholder: '0.00' };

export const DollarsField = (props) => <Field {...DOLLARS_INPUT} {...props} />;

const useStyles = makeStyles((colors) => ({
  box: {
    minHeight: 46,
    paddingHorizontal: 15,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.field,
  },
  flush: { paddingRight: 2 },
  focused: { borderColor: colors.leaf, boxShadow: `0 0 0 1px ${colors.leaf}` },
  invalid: { borderColor: colors.red, boxShadow: `0 0 0 1px ${colors.red}` },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    width: 0,
    paddingHorizontal: 0,
    paddingVertical: 11,
    fontFamily: fonts.regular,
    fontSize: type.body.fontSize,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  afterIcon: { marginLeft: 6 },
  big: {
    fontFamily: fonts.display,
    fontSize: type.figure.fontSize,
    paddingVertical: 8,
    includeFontPadding: false,
  },
}));
