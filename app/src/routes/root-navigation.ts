import {
  NavigationContainerRefContext,
  type NavigationState,
  StackActions,
  TabActions,
} from '@react-navigation/native';
import { type ContextType, use, useCallback, useSyncExternalStore } from 'react';
import type { StackParams, TabParams } from './params';

type Root = NonNullable<ContextType<typeof NavigationContainerRefContext>>;

function useRoot(): Root {
  const root = use(NavigationContainerRefContext);
  if (!root) throw new Error('useRoot needs a NavigationContainer');
  return root;
}

export interface FrontScreen {
  name?: string;
  /** Of the order or ticket that it shows. */
  id?: string;
  hasBackButton: boolean;
}

function isPushed(state: NavigationState | undefined): boolean {
  if (!state) return false;
  const { type, index, routes } = state;
  return (type === 'stack' && index > 0) || isPushed(routes[index]?.state as NavigationState | undefined);
}

function frontOf(root: Root): FrontScreen {
  if (!root.isReady()) return { hasBackButton: false };
  const route = root.getCurrentRoute();
  const params: { id?: string } | undefined = route?.params;
  return { name: route?.name, id: params?.id, hasBackButton: isPushed(root.getRootState()) };
}

export function useFrontScreen(): FrontScreen {
  const root = useRoot();
  const subscribe = useCallback((onChange: () => void) => root.addListener('state', onChange), [root]);
  useSyncExternalStore(subscribe, () => root.isReady() && root.getCurrentRoute()?.key);
  return frontOf(root);
}

interface RootNavigation {
  openScreen(name: keyof StackParams, id?: string): void;
  openTab(name: keyof TabParams): void;
}

/** For what can be tapped over any screen, and so must not lose what is typed there. */
export function useRootNavigation(): RootNavigation {
  const root = useRoot();
  return {
    openScreen(name, id) {
      const front = frontOf(root);
      if (front.name !== name || front.id !== id)
        root.dispatch(StackActions.push(name, id ? { id } : undefined));
    },
    openTab(name) {
      const { index = 0, routes = [] } = root.getRootState() ?? {};
      root.dispatch({ ...TabActions.jumpTo(name), target: routes[0]?.state?.key });
      // Unlike `popTo`, this makes a `DiscardGuard` ask.
      if (index > 0) root.dispatch(StackActions.pop(index));
    },
  };
}
