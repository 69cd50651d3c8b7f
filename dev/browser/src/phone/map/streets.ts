import { FONTS } from '@frostlane/app/src/App';
import { loadAsync } from 'expo-font';
import type { Map as MapLibre, StyleSpecification } from 'maplibre-gl';

/** Slips the server's style under whatever the map already draws, so that nothing waits for it. */
export async function addStreets(map: MapLibre, styleUrl: string, signal: AbortSignal): Promise<void> {
  const [response] = await Promise.all([
    fetch(styleUrl, { signal }),
    loadAsync({ Poppins: FONTS.Poppins_400Regular }),
  ]);
  if (!response.ok) return;
  const { sources, layers } = (await response.json()) as StyleSpecification;
  signal.throwIfAborted();

  const [lowest] = map.getLayersOrder();
  for (const [id, source] of Object.entries(sources)) {
    if (map.getSource(id)) map.refreshTiles(id);
    else map.addSource(id, source);
  }
  for (const layer of layers) if (!map.getLayer(layer.id)) map.addLayer(layer, lowest);
}
