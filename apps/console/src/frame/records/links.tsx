import AddIcon from '@mui/icons-material/Add';
import { Button, type ButtonProps } from '@mui/material';
import type { ReactElement } from 'react';
import { Link, useLocation, useSearchParams } from 'react-router-dom';
import { capitalised, useConsoleResource } from './use-resource';

/** A query that makes a form return to the page now showing. */
export function useReturnHere(): string {
  const { pathname, search } = useLocation();
  return new URLSearchParams({ back: pathname + search }).toString();
}

/** The page that opened this record's, or else its list. */
export function useWayBack(): { to: string; label: string } {
  const { name, plural, list } = useConsoleResource();
  const listPath = list ? `/${name}` : '/';
  const to = useSearchParams()[0].get('back') ?? listPath;
  return { to, label: list && to.split('?')[0] === listPath ? capitalised(plural) : 'Back' };
}

interface AddButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  resource?: string;
  /** Values that the new record starts with. */
  prefill?: object;
  label?: string;
}

export function AddButton({ resource, prefill, label, ...look }: AddButtonProps): ReactElement {
  const { name, noun } = useConsoleResource(resource);
  const start = prefill ? `&source=${encodeURIComponent(JSON.stringify(prefill))}` : '';
  return (
    <Button
      component={Link}
      to={`/${name}/create?${useReturnHere()}${start}`}
      variant="contained"
      startIcon={<AddIcon />}
      {...look}
    >
      {label ?? `Add ${noun}`}
    </Button>
  );
}
