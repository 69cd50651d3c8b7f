import { SECOND } from '@frostlane/core';
import { colors } from '@frostlane/core/theme';
import { type MapView, StyleURL } from '@rnmapbox/maps';
import { type ComponentProps, useEffect, useState } from 'react';

const PLAIN_STYLE = JSON.stringify({
  version: 8,
  sources: {},
  layers: [{ id: 'plain', type: 'background', paint: { 'background-color': colors.chip } }],
});

/** On a dead link the style neither loads nor fails. */
const PATIENCE_MS = 8 * SECOND;

/** Mapbox draws no line until it has a style, so a bundled one stands by. */
export function useStyle(hasToken: boolean, online: boolean): ComponentProps<typeof MapView> {
  const [state, setState] = useState<'loading' | 'loaded' | 'failed'>('loading');

  useEffect(() => {
    if (online) setState((before) => (before === 'failed' ? 'loading' : before));
  }, [online]);

  useEffect(() => {
    if (!hasToken || state !== 'loading') return undefined;
    const timer = setTimeout(() => setState('failed'), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [hasToken, state]);

  // A missing tile is a loading error too, and the plain style also reports that it has loaded.
  const settle = (outcome: typeof state): void =>
    setState((before) => (before === 'loading' ? outcome : before));
  return {
    ...(hasToken && state !== 'failed' ? { styleURL: StyleURL.Light } : { styleJSON: PLAIN_STYLE }),
    onDidFinishLoadingStyle: () => settle('loaded'),
    onMapLoadingError: () => settle('failed'),
  };
}
