import { QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { i18n } from "@/lib/i18n";
import { createQueryClient } from "@/lib/query-cache";
import { createRuntime, RuntimeContext } from "@/lib/runtime";
import type { Services } from "@/lib/services";
import { AppearanceProvider } from "./appearance-provider";
import { ConnectionProvider } from "./connection-provider";
import { CrashBoundary } from "./crash-boundary";
import { Navigator } from "./navigator";
import { SystemChrome } from "./system-chrome";
import { useStartUp } from "./use-start-up";

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [runtime] = useState(() => createRuntime(services));
  const [queryClient] = useState(createQueryClient);
  const isReady = useStartUp(runtime, queryClient);
  if (!isReady) return null;

  function handleCrash(error: unknown) {
    SplashScreen.hide();
    runtime.reportError(error);
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <RuntimeContext value={runtime}>
            <QueryClientProvider client={queryClient}>
              <AppearanceProvider>
                <SystemChrome />
                <CrashBoundary onError={handleCrash}>
                  <ConnectionProvider>
                    <Navigator onReady={SplashScreen.hide} />
                  </ConnectionProvider>
                </CrashBoundary>
              </AppearanceProvider>
            </QueryClientProvider>
          </RuntimeContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
