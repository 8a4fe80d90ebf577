import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

import { useTranslation } from '../../locales';
import { FormTextField } from './FormFields';

type FormNumberFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  /** An entry of `limits`. */
  range: { minimum: number; maximum: number };
};

/** A typed whole number, for a range that is too wide for a stepper. The form holds it as text. */
export function FormNumberField<Values extends FieldValues>({
  range,
  ...props
}: FormNumberFieldProps<Values>) {
  const t = useTranslation();
  const isInRange = (text: string) =>
    /^\d+$/.test(text.trim()) && Number(text) >= range.minimum && Number(text) <= range.maximum;
  return (
    <FormTextField
      {...props}
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      validate={(text) => isInRange(text) || t('common.validation.numberRange', range)}
    />
  );
}
