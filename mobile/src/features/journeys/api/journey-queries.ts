import { isRide, SECOND_MS, type Journey, type JourneyQuery } from "@orloj/common";
import { useIsFocused } from "@react-navigation/native";
import {
  hashKey,
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQueries,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useLoadAhead } from "@/hooks/use-prefetch";
import { useRuntime } from "@/hooks/use-runtime";
import type { Api } from "@/lib/api/api";
import { coordinatesOf, type JourneyEnds } from "../lib/journey-ends";
import { joinPages, timeBeyond, type JourneyTime } from "../lib/journey-pages";
import { useJourneyPreferences } from "../lib/journey-preferences";
import { withStatuses, type LiveJourney } from "../lib/live-journey";

const PLANS = "journeys";
const REFRESH_MS = 30 * SECOND_MS;
const PLANNED_AHEAD_FOR_MS = 5 * SECOND_MS;

const placesOf = ({ origin, destination }: JourneyEnds) => ({
  from: coordinatesOf(origin),
  to: coordinatesOf(destination),
  fromStopId: origin.stopId,
  toStopId: destination.stopId,
});

export function journeysQuery(
  api: Api,
  { departAt, arriveBy, ...ends }: JourneyEnds & JourneyTime,
) {
  const query = { ...placesOf(ends), ...useJourneyPreferences.getState(), departAt, arriveBy };
  return queryOptions({
    queryKey: [PLANS, query],
    queryFn: ({ signal }) => api.call("GET /journeys", { query, signal }),
  });
}

function optionsQuery(
  api: Api,
  ends: JourneyEnds,
  time: JourneyTime,
  preferences: Pick<JourneyQuery, "stepFree">,
) {
  const { from, ...wishes } = { ...placesOf(ends), ...preferences };
  const errand = hashKey([ends.origin.name, wishes, time]);
  return infiniteQueryOptions({
    queryKey: [PLANS, errand, from],
    queryFn: ({ pageParam, signal }) =>
      api.call("GET /journeys", { query: { from, ...wishes, ...pageParam }, signal }),
    initialPageParam: time,
    getNextPageParam: (page) => timeBeyond(page, time),
    select: ({ pages }) => joinPages(pages, time),
    // The list shouldn't blink at every few steps of someone who reads it on the way to the stop.
    placeholderData: (data, query) => (query?.queryKey[1] === errand ? data : undefined),
  });
}

export function useLoadJourneysAhead(): (ends: JourneyEnds) => void {
  const { api } = useRuntime();
  return useLoadAhead((client, ends) =>
    client.infiniteQuery({
      ...optionsQuery(api, ends, {}, useJourneyPreferences.getState()),
      staleTime: PLANNED_AHEAD_FOR_MS,
    }),
  );
}

export function useJourneyOptions(ends: JourneyEnds, time: JourneyTime) {
  return useInfiniteQuery({
    ...optionsQuery(useRuntime().api, ends, time, useJourneyPreferences()),
    enabled: useIsFocused(),
    refetchInterval: REFRESH_MS,
  });
}

/** For when news has overtaken the journeys that were listed. */
export function useDiscardPlans(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.resetQueries({ queryKey: [PLANS] });
}

export function useParkAndRide(ends: JourneyEnds, minutes: number) {
  const { api } = useRuntime();
  const { from, to, toStopId } = placesOf(ends);
  const query = { from, to, toStopId, minutes };
  return useQuery({
    queryKey: ["park and ride", query],
    // The stay goes with its prices, which stay on show while those for another stay load.
    queryFn: async ({ signal }) => ({
      minutes,
      options: await api.call("GET /journeys/park-and-ride", { query, signal }),
    }),
    placeholderData: keepPreviousData,
  });
}

/** Follows the delays of a journey that has been chosen, also once it is under way. */
export function useLiveJourney(journey: Journey): LiveJourney {
  const { api } = useRuntime();
  const enabled = useIsFocused();
  return useQueries({
    queries: journey.sections.filter(isRide).map(({ tripId, from, to, departAt }) => {
      const query = { tripId, departAt, fromStopId: from.stopId, toStopId: to.stopId };
      return queryOptions({
        queryKey: ["ride status", query],
        queryFn: ({ signal }) => api.call("GET /journeys/ride", { query, signal }),
        enabled,
        refetchInterval: REFRESH_MS / 2,
        // A status kept from an earlier visit would be older than the journey's own.
        gcTime: 0,
      });
    }),
    combine: (answers) =>
      withStatuses(
        journey,
        answers.map(({ data }) => data),
      ),
  });
}
