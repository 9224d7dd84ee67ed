import { useFormik, type FormikConfig, type FormikValues } from 'formik';
import { useState } from 'react';
import type { TextInput } from 'react-native';

type TextFieldName<Values> = Extract<
  { [Name in keyof Values]: Values[Name] extends string ? Name : never }[keyof Values],
  string
>;

export type Form<Values extends FormikValues> = ReturnType<typeof useForm<Values>>;

/** Formik with the app's error behaviour: validate on submit, and clear an error on typing. */
export function useForm<Values extends FormikValues>(config: FormikConfig<Values>) {
  const formik = useFormik({ validateOnChange: false, validateOnBlur: false, ...config });
  const [inputsByName] = useState(() => new Map<string, TextInput | null>());

  function setValue<Name extends keyof Values & string>(name: Name, value: Values[Name]) {
    void formik.setFieldValue(name, value);
    formik.setFieldError(name, undefined);
  }

  /** The props that bind a `TextField` to the field `name`. */
  function bindText(name: TextFieldName<Values>) {
    return {
      value: formik.values[name] as string,
      error: formik.errors[name] as string | undefined,
      onChangeText: (text: string) => setValue(name, text as Values[typeof name]),
      ref: (input: TextInput | null) => {
        inputsByName.set(name, input);
      },
    };
  }

  function focusField(name: string) {
    inputsByName.get(name)?.focus();
  }

  /** Focuses the first invalid input, which scrolls its error into view. */
  async function validate(): Promise<boolean> {
    const [firstInvalidName] = Object.keys(await formik.validateForm());
    if (firstInvalidName === undefined) return true;
    focusField(firstInvalidName);
    return false;
  }

  async function submit(): Promise<void> {
    if (await validate()) await formik.submitForm();
  }

  return { ...formik, setValue, bindText, focusField, validate, submit };
}
