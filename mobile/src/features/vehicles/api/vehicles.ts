import { MINUTE_MS, type Vehicle, type VehicleDetails } from "@orloj/common";
import { skipToken, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useDeletion } from "@/components/use-deletion";
import { useCachedList } from "@/hooks/use-cached-list";
import { useRuntime } from "@/hooks/use-runtime";
import { useSignedIn } from "@/hooks/use-signed-in";
import { keptOnPhone, PERSONAL } from "@/lib/query-cache";

const VEHICLES = [PERSONAL, "vehicles"];
const photoKey = (vehicle?: Vehicle) => [PERSONAL, "vehicle-photo", vehicle?.photoUrl];

/** The one used last comes first. */
export function useVehicles() {
  const { api } = useRuntime();
  return useQuery({
    queryKey: VEHICLES,
    queryFn: ({ signal }) => api.callAsUser("GET /vehicles", { signal }),
    enabled: useSignedIn(),
    ...keptOnPhone,
  });
}

/** The photo in base64. It stays in memory, since an image cache would outlive signing out. */
export function useVehiclePhoto(vehicle?: Vehicle): string | undefined {
  const { api } = useRuntime();
  async function download(id: string, signal: AbortSignal) {
    const { bytes } = await api.callAsUser("GET /vehicles/:id/photo", { params: { id }, signal });
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
  }
  return useQuery({
    queryKey: photoKey(vehicle),
    queryFn: vehicle?.photoUrl ? ({ signal }) => download(vehicle.id, signal) : skipToken,
    staleTime: "static",
  }).data;
}

export function useSaveVehicle() {
  const { api } = useRuntime();
  const list = useCachedList<Vehicle>(VEHICLES);
  return useMutation({
    mutationFn: ({ id, ...body }: VehicleDetails & { id?: string }) =>
      id
        ? api.callAsUser("PATCH /vehicles/:id", { params: { id }, body })
        : api.callAsUser("POST /vehicles", { body }),
    onSuccess: list.put,
    onSettled: list.refetch,
  });
}

/** Sets the photo, or with null removes it. */
export function useSavePhoto() {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  const list = useCachedList<Vehicle>(VEHICLES);
  return useMutation({
    mutationFn: ({ base64, ...params }: { id: string; base64: string | null }) =>
      base64
        ? api.callAsUser("PUT /vehicles/:id/photo", {
            params,
            body: { base64 },
            timeoutMs: MINUTE_MS,
          })
        : api.callAsUser("DELETE /vehicles/:id/photo", { params }),
    onSuccess: (saved, { base64 }) => {
      if (base64) queryClient.setQueryData(photoKey(saved), base64);
      list.put(saved);
    },
    onSettled: list.refetch,
  });
}

export function useVehicleDeletion() {
  const { t } = useTranslation("vehicles");
  const { api } = useRuntime();
  return useDeletion({
    listKey: VEHICLES,
    send: (id) => api.callAsUser("DELETE /vehicles/:id", { params: { id } }),
    effect: t("deletion.effect"),
    failureTitle: t("deletion.failed"),
  });
}
