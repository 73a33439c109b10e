import { HOME_PREVIEW, homePreviewSchema, type HomePreview } from '@arena/shared';

/** Hears only the page that frames this one, and only if our own server served it. */
export function watchPreview(onPreview: (preview: HomePreview) => void): () => void {
  function hear({ origin, source, data }: MessageEvent): void {
    if (origin !== location.origin || source !== window.parent) return;
    const preview = homePreviewSchema.safeParse(data).data;
    if (preview) onPreview(preview);
  }
  window.addEventListener('message', hear);
  window.parent.postMessage(HOME_PREVIEW.ready, location.origin);
  return () => window.removeEventListener('message', hear);
}
