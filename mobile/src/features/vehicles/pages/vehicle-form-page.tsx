import {
  isValidPlate,
  MAX_VEHICLE_DESCRIPTION_LENGTH,
  suggestPlate,
  tidyPlate,
  type Vehicle,
} from "@orloj/common";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { FormField } from "@/components/form-field";
import { Page } from "@/components/page";
import { useFormExit } from "@/components/use-form-exit";
import { useErrorText } from "@/hooks/use-error-text";
import { isRefusal } from "@/lib/api/errors";
import type { PageProps } from "@/lib/navigation";
import { useSavePhoto, useSaveVehicle, useVehicleDeletion } from "../api/vehicles";
import { PhotoField, type PhotoChange } from "../components/photo-field";

export function VehicleFormPage({ route }: PageProps<"VehicleForm">) {
  const vehicle = route.params?.vehicle;
  const { t } = useTranslation(["vehicles", "general", "errors"]);
  const errorText = useErrorText();
  const saveVehicle = useSaveVehicle();
  const savePhoto = useSavePhoto();
  const deletion = useVehicleDeletion();
  // Once a new vehicle is saved, trying again after a failed photo must edit it and not add it twice.
  const [savedId, setSavedId] = useState(vehicle?.id);
  const [photo, setPhoto] = useState<PhotoChange>();
  const { control, formState, handleSubmit, setError, setFocus, setValue } = useForm({
    defaultValues: { plate: vehicle?.plate ?? "", description: vehicle?.description ?? "" },
  });
  const suggestion = suggestPlate(useWatch({ control, name: "plate" }));
  const failure = formState.errors.root?.message;

  useFormExit({
    dirty: formState.isDirty || photo !== undefined,
    done: formState.isSubmitSuccessful || deletion.isSuccess,
  });

  const save = handleSubmit(async (details) => {
    let saved: Vehicle | undefined;
    try {
      saved = await saveVehicle.mutateAsync({ id: savedId, ...details });
      setSavedId(saved.id);
      if (photo !== undefined) await savePhoto.mutateAsync({ id: saved.id, base64: photo });
    } catch (error) {
      const reason = errorText(error);
      const place = isRefusal(error) && error.body.field === "plate" ? "plate" : "root";
      setError(place, { message: saved ? t("photo.notSaved", { reason }) : reason });
    }
  });

  return (
    <Page
      title={t(vehicle ? "edit" : "add")}
      footer={
        <>
          {failure !== undefined && <Banner tone="danger" message={failure} />}
          <Button
            label={t("general:save")}
            busy={formState.isSubmitting}
            onPress={() => void save()}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="plate"
        label={t("plate.label")}
        hint={t("plate.hint")}
        rules={{ validate: (plate) => isValidPlate(plate) || t("errors:PLATE_INVALID") }}
        tidy={tidyPlate}
        autoFocus={!vehicle}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("description")}
        style={styles.plate}
      />
      {suggestion !== undefined && (
        <Banner
          tone="warning"
          message={t("plate.letterO", { plate: suggestion })}
          action={{
            label: t("plate.use", { plate: suggestion }),
            onPress: () =>
              setValue("plate", suggestion, { shouldDirty: true, shouldValidate: true }),
          }}
        />
      )}
      <FormField
        control={control}
        name="description"
        label={t("description.label")}
        placeholder={t("description.example")}
        maxLength={MAX_VEHICLE_DESCRIPTION_LENGTH}
        enterKeyHint="done"
      />
      <PhotoField vehicle={vehicle} change={photo} onChange={setPhoto} />
      {vehicle && (
        <Button
          label={t("deletion.button")}
          icon="trash-outline"
          variant="danger"
          busy={deletion.isPending}
          onPress={() => void deletion.ask(vehicle.id, vehicle.plate)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ plate: { fontSize: 20, fontWeight: "700", letterSpacing: 2 } });
