import { DAY_MS, SECOND_MS } from "@orloj/common";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  notifyManager,
  QueryClient,
  type InfiniteData,
  type QueryCacheNotifyEvent,
} from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type PersistQueryClientOptions,
} from "@tanstack/react-query-persist-client";
import { afterPaint } from "./after-paint";

/** Starts the key of every query that holds the user's own data, which signing out removes. */
export const PERSONAL = "personal";

const KEPT_FOR_MS = 14 * DAY_MS;
// Android can't read back a stored value of over 2 MB.
const MAX_KEPT_CHARACTERS = 1_500_000;
/** Raise it when the shape of a kept answer changes: the old cache is then fetched afresh. */
const CACHE_FORMAT = "1";

/** Spread into a query's options to have its last answer at hand offline and after a restart. */
export const keptOnPhone = { gcTime: KEPT_FOR_MS, meta: { kept: true } };

/** A payment, say, changes not only its session but also the invoices and a vehicle's last use. */
export const refreshOwnData = (client: QueryClient): Promise<void> =>
  client.invalidateQueries({ queryKey: [PERSONAL] });

export const joinPages = <Item>({ pages }: InfiniteData<Item[]>): Item[] => pages.flat();

// By default an answer reaches its page by a timer, which costs a frame.
notifyManager.setScheduler(queueMicrotask);

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      // A failed query is retried by reconnecting, which a probe of the server brings about.
      queries: {
        networkMode: "always",
        retry: false,
        refetchOnReconnect: true,
        staleTime: 30 * SECOND_MS,
      },
      // By default a mutation made offline is held and sent later: for a payment, a surprise charge.
      mutations: { networkMode: "always" },
    },
  });

type KeptQuery = PersistedClient["clientState"]["queries"][number];

/** By each query's hash, so that a save serialises only the answers that are new. */
let lastSaved = new Map<string, KeptQuery & { text: string }>();

function savedTextOf({
  queryHash,
  state,
}: Pick<KeptQuery, "queryHash" | "state">): string | undefined {
  const saved = lastSaved.get(queryHash);
  const isSame =
    saved?.state.dataUpdatedAt === state.dataUpdatedAt && saved.state.data === state.data;
  return isSame ? saved.text : undefined;
}

const serialise = (query: KeptQuery): string =>
  JSON.stringify({
    ...query,
    state: {
      ...query.state,
      status: "success",
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  });

/** Keeps the user's own data first, then the most recent answers that fit. */
function serialiseWithinLimit({ buster, timestamp, clientState }: PersistedClient): string {
  const isPersonal = ({ queryKey }: KeptQuery) => Number(queryKey[0] === PERSONAL);
  const queries = clientState.queries
    .map((query) => ({ ...query, text: savedTextOf(query) ?? serialise(query) }))
    .sort((a, b) => isPersonal(b) - isPersonal(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  lastSaved = new Map(queries.map((query) => [query.queryHash, query]));

  let room = MAX_KEPT_CHARACTERS;
  const texts = queries.flatMap(({ text }) => {
    if (text.length > room) return [];
    room -= text.length;
    return text;
  });
  const state = `{"mutations":[],"queries":[${texts.join()}]}`;
  return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":${state}}`;
}

const persistence: Omit<PersistQueryClientOptions, "queryClient"> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: "orloj.queries",
    serialize: serialiseWithinLimit,
    throttleTime: 250,
  }),
  maxAge: KEPT_FOR_MS,
  buster: CACHE_FORMAT,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => meta?.kept === true && state.data !== undefined,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: KEPT_FOR_MS } } },
};

function needsSaving(event: QueryCacheNotifyEvent): boolean {
  const { type, query } = event;
  if (type === "updated") return event.action.type === "success";
  // An answer that was loaded ahead is kept from the moment that a page shows it.
  if (type === "observerAdded")
    return (
      query.state.data !== undefined &&
      !query.state.isInvalidated &&
      savedTextOf(query) === undefined
    );
  return type === "removed";
}

/** Restores the kept answers, then saves them whenever one changes. Live data never causes a save. */
export async function restoreKeptQueries(queryClient: QueryClient): Promise<void> {
  const options = { ...persistence, queryClient };
  try {
    await persistQueryClientRestore(options);
  } finally {
    queryClient.getQueryCache().subscribe((event) => {
      if (event.query.meta?.kept && needsSaving(event))
        afterPaint(() => void persistQueryClientSave(options));
    });
  }
}
