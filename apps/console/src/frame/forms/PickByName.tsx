import type { ReactElement } from 'react';
import {
  AutocompleteArrayInput,
  AutocompleteInput,
  ReferenceArrayInput,
  ReferenceInput,
  type AutocompleteInputProps,
  type SortPayload,
} from 'react-admin';
import { SERVER_ORDER } from '../server/data-provider';

interface PickProps extends Pick<
  AutocompleteInputProps,
  'optionText' | 'helperText' | 'disabled' | 'readOnly' | 'sx'
> {
  source: string;
  /** The resource to pick from: "outlets". */
  reference: string;
  label: string;
  filter?: object;
  sort?: SortPayload;
  /** Holds a list of ids. */
  multiple?: boolean;
  /** Read by a list, when this is one of its filters. */
  alwaysOn?: boolean;
}

export function PickByName(props: PickProps): ReactElement {
  const { source, reference, filter, sort = SERVER_ORDER, multiple, alwaysOn, ...input } = props;
  const choices = { source, reference, filter, sort, perPage: 100 };
  return multiple ? (
    <ReferenceArrayInput {...choices}>
      <AutocompleteArrayInput {...input} />
    </ReferenceArrayInput>
  ) : (
    <ReferenceInput {...choices}>
      <AutocompleteInput {...input} />
    </ReferenceInput>
  );
}

/** `{ concert: 'Concert' }` as the choices of a `SelectInput`. */
export const choicesFrom = (labels: Record<string, string>): { id: string; name: string }[] =>
  Object.entries(labels).map(([id, name]) => ({ id, name }));
