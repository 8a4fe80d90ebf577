import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { useTranslation } from '../../locales';
import { parseTimeOfDay } from '../../utils/calendar';
import { createTextValidator, type TextLimits } from '../../utils/validation';
import { TextField, type TextFieldProps } from './TextField';

type FormFieldProps<Values extends FieldValues> = Omit<TextFieldProps, 'value' | 'onChangeText' | 'ref'> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
};

type FormTextFieldProps<Values extends FieldValues> = FormFieldProps<Values> & {
  /** An entry of `limits`, which the server enforces too. */
  limits?: TextLimits;
  /** A further rule: returns the error sentence, or `true`. */
  validate?: (text: string) => string | true;
  /** Rewrites the text when the field loses focus. */
  normalize?: (text: string) => string;
};

/** A `TextField` whose value and error live in a react-hook-form form. */
export function FormTextField<Values extends FieldValues>(props: FormTextFieldProps<Values>) {
  const { control, name, limits, validate, normalize, error, ...fieldProps } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name,
    rules: {
      validate: { ...(limits && { limits: createTextValidator(limits) }), ...(validate && { validate }) },
    },
  });
  return (
    <TextField
      characterLimit={limits?.maxLength}
      {...fieldProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message ?? error}
      onChangeText={onChange}
      onBlur={() => {
        if (normalize) onChange(normalize(value));
        onBlur();
      }}
    />
  );
}

/** A typed time of day. Read its value with `parseTimeOfDay`, since it is normalized only on blur. */
export function FormTimeField<Values extends FieldValues>(props: FormFieldProps<Values>) {
  const t = useTranslation();
  return (
    <FormTextField
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      {...props}
      validate={(text) => parseTimeOfDay(text) !== null || t('common.validation.time')}
      normalize={(text) => parseTimeOfDay(text) ?? text}
    />
  );
}
