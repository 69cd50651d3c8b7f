@import '@fontsource/poppins/400.css';
@import '@fontsource/poppins/500.css';
@import '@fontsource/poppins/600.css';
@import 'maplibre-gl/dist/maplibre-gl.css';

@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  * {
    @apply min-w-0 border-line;
  }
  body {
    @apply bg-white text-body text-ink antialiased [overflow-wrap:anywhere];
  }
  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-frozen;
  }
}

.maplibregl-ctrl.maplibregl-ctrl-attrib {
  @apply rounded-tr-lg pl-3 font-sans text-[10px];
}
.maplibregl-canvas:focus-visible {
  @apply rounded-card -outline-offset-2;
}

/* A marker glides to each new position, but keeps up with a map that is being moved. */
.maplibregl-map:not([data-moving]) .maplibregl-marker {
  @apply motion-safe:transition-transform motion-safe:duration-1000;
}
