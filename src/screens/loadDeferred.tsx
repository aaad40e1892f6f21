import type { ComponentType, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { colours } from '@/constants/theme';
import { Button } from '@/src/components/Button';
import { Notice } from '@/src/components/Notice';
import { Page, Screen } from '@/src/components/Screen';
import { layout } from '@/src/components/Surface';
import { loadHanziFonts } from '@/src/device/fonts';
import { useAsync } from '@/src/hooks/useAsync';

type Deferred = typeof import('./deferred');

let loaded: Deferred | undefined;

/** Null where the bundle could not be fetched. */
export async function loadDeferred(): Promise<Deferred | null> {
  loaded ??= await Promise.all([import('./deferred'), loadHanziFonts()]).then(
    ([module]) => module,
    () => undefined,
  );
  return loaded ?? null;
}

/** Unlike React.lazy, this shows no fallback once the bundle is there. */
export function deferredScreen(name: Exclude<keyof Deferred, 'startSession'>): ComponentType {
  return function DeferredScreen(): ReactNode {
    const [result, retry] = useAsync(loadDeferred);
    const Loaded = (result ?? loaded)?.[name];
    if (Loaded) return <Loaded />;
    if (result === null) {
      return (
        <Screen label="Sorry" title="Not loaded">
          <Notice title="This part of the app could not be loaded.">
            <Button kind="primary" label="Try again" onPress={retry} />
          </Notice>
        </Screen>
      );
    }
    return (
      <Page>
        <ActivityIndicator accessibilityLabel="Loading" color={colours.primary} style={layout.fill} />
      </Page>
    );
  };
}
