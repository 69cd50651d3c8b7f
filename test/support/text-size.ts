/**
 * Runs in the page. React Native for Web has no text size setting, and leaves the props that limit it out of
 * the page, so this goes through React's own tree.
 */
function scaleText(fontScale) {
  const fiberOf = (element) => Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];

  const seen = new Set();
  for (const element of document.querySelectorAll('div')) {
    for (let fiber = fiberOf(element); fiber && !seen.has(fiber); fiber = fiber.return) {
      seen.add(fiber);
      for (let hook = fiber.memoizedState; hook; hook = hook.next) {
        // The state of `useWindowDimensions`. Components that mount later start from the same object.
        const { lastRenderedState: size, dispatch } = hook.queue ?? {};
        if (size?.fontScale) dispatch({ ...Object.assign(size, { fontScale }) });
      }
    }
  }

  function scaleOf(text) {
    for (let fiber = fiberOf(text)?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(maxFontSizeMultiplier, fontScale);
    }
    return fontScale;
  }

  return function enlarge() {
    const texts = [...document.querySelectorAll('[dir="auto"], input, textarea')];
    const sizes = texts.map((text) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      const scaled = (length) => length.replace(/[\d.]+/, (points) => points * scaleOf(text));
      return { fontSize: scaled(fontSize), lineHeight: scaled(lineHeight) };
    });
    // An animation overrides a style without touching what React has set.
    return texts.map((text, index) => text.animate(sizes[index], { fill: 'forwards' }));
  };
}

/** Draws the screen as a phone would with its text at 200 %. The next resize puts the layout back. */
export async function withDoubledText(page, run) {
  const enlarge = await page.evaluateHandle(scaleText, 2);
  await page.waitForTimeout(300);
  const overrides = await enlarge.evaluateHandle((call) => call());
  const result = await run();
  await overrides.evaluate((all) => all.forEach((each) => each.cancel()));
  return result;
}
