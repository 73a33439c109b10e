import { HOME_PREVIEW, homePreviewSchema, type HomePreview } from '@arena/shared';

// The preview scrolls, but its buttons would lead to screens that know nothing of a draft.
function holdStill(event: Event): void {
  if (event instanceof KeyboardEvent && event.key !== 'Enter' && event.key !== ' ') return;
  event.stopPropagation();
}

/** Hears only the page that frames this one, and only if our own server served it. */
export function watchPreview(onPreview: (preview: HomePreview) => void): () => void {
  function hear({ origin, source, data }: MessageEvent): void {
    if (origin !== location.origin || source !== window.parent) return;
    const preview = homePreviewSchema.safeParse(data).data;
    if (preview) onPreview(preview);
  }
  const stopping = new AbortController();
  const { signal } = stopping;
  window.addEventListener('message', hear, { signal });
  for (const press of ['click', 'keydown'])
    window.addEventListener(press, holdStill, { signal, capture: true });
  window.parent.postMessage(HOME_PREVIEW.ready, location.origin);
  return () => stopping.abort();
}
