import { useResourceDefinition } from 'react-admin';
import type { ConsoleResource } from '../area';

export const capitalised = (words: string): string => words.charAt(0).toUpperCase() + words.slice(1);

/** The named resource, or the one whose page this is. */
export function useConsoleResource(name?: string): ConsoleResource & { name: string; plural: string } {
  const resource: ConsoleResource = useResourceDefinition({ resource: name }).options?.resource;
  return { ...resource, name: resource.records.name, plural: resource.plural ?? `${resource.noun}s` };
}
