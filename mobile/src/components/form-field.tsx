import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from "react-hook-form";
import { Field, type FieldProps } from "./field";

type Props<Values extends FieldValues, Name extends FieldPathByValue<Values, string>> = FieldProps &
  Pick<UseControllerProps<Values, Name>, "control" | "name" | "rules"> & {
    /** Cleans the text as it is typed. */
    tidy?: (typed: string) => string;
  };

/** A `Field` whose value and error live in a react-hook-form form. */
export function FormField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>({ control, name, rules, tidy, ...props }: Props<Values, Name>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={(typed) => onChange(tidy?.(typed) ?? typed)}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
