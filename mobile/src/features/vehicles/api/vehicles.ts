import { MINUTE_MS, type Vehicle, type VehicleDetails } from "@orloj/common";
import { skipToken, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "@/hooks/use-runtime";
import { useSignedIn } from "@/hooks/use-signed-in";
import { isRefusal } from "@/lib/api/errors";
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

/** Puts a change into the list at once. Fetching it again covers a change whose answer was lost. */
function useVehicleList() {
  const queryClient = useQueryClient();
  const change = (update: (list: Vehicle[]) => Vehicle[]) =>
    void queryClient.setQueryData<Vehicle[]>(VEHICLES, (list) => list && update(list));
  return {
    put: (saved: Vehicle) =>
      change((list) =>
        list.some(({ id }) => id === saved.id)
          ? list.map((vehicle) => (vehicle.id === saved.id ? saved : vehicle))
          : [...list, saved],
      ),
    drop: (id: string) => change((list) => list.filter((vehicle) => vehicle.id !== id)),
    refetch: () => void queryClient.invalidateQueries({ queryKey: VEHICLES }),
  };
}

export function useSaveVehicle() {
  const { api } = useRuntime();
  const list = useVehicleList();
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
  const list = useVehicleList();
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

export function useDeleteVehicle() {
  const { api } = useRuntime();
  const list = useVehicleList();
  return useMutation({
    mutationFn: (id: string) =>
      api.callAsUser("DELETE /vehicles/:id", { params: { id } }).catch((error: unknown) => {
        // Another phone, or an earlier try, got there first.
        if (!isRefusal(error, "NOT_FOUND")) throw error;
      }),
    onSuccess: (_nothing, id) => list.drop(id),
    onSettled: list.refetch,
  });
}
