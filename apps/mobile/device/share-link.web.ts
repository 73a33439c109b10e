export async function shareLink(title: string, url: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) return navigator.clipboard.writeText(url).then(() => 'copied');
  // It rejects when the share sheet is closed.
  await navigator.share({ title, url }).catch(() => undefined);
  return 'shared';
}
