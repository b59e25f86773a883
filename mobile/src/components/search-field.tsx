import { useTranslation } from "react-i18next";
import { IconButton } from "./button";
import { Field, type FieldProps } from "./field";

const MAX_LENGTH = 100;

export function SearchField(
  props: FieldProps & { value: string; onChangeText: (text: string) => void },
) {
  const { t } = useTranslation();
  return (
    <Field
      hideLabel
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_LENGTH}
      trailing={
        props.value !== "" && (
          <IconButton
            label={t("clear")}
            icon="close-circle"
            colour="muted"
            variant="quiet"
            onPress={() => props.onChangeText("")}
          />
        )
      }
      {...props}
    />
  );
}
