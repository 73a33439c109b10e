import { corner, palette, type MediaKind } from '@arena/shared';
import BrokenIcon from '@mui/icons-material/HideImageOutlined';
import PictureIcon from '@mui/icons-material/ImageOutlined';
import { Box, type SxProps } from '@mui/material';
import { useState, type ReactElement } from 'react';

interface MediaViewProps {
  address: string | null;
  kind?: MediaKind;
  /** The width shown, in CSS pixels. */
  width: number;
  alt?: string;
  sx?: SxProps;
}

export function MediaView({ address, kind, width, alt = '', sx }: MediaViewProps): ReactElement {
  const [broken, setBroken] = useState<string | null>(null);
  const look = {
    display: 'grid',
    placeItems: 'center',
    flex: 'none',
    width,
    maxWidth: '100%',
    aspectRatio: '16 / 9',
    objectFit: 'cover',
    borderRadius: `${corner.control}px`,
    bgcolor: palette.inset,
    color: palette.meta,
    ...sx,
  } as SxProps;
  if (!address)
    return (
      <Box sx={look}>
        <PictureIcon fontSize="small" />
      </Box>
    );
  if (broken === address) {
    return (
      <Box sx={look}>
        <BrokenIcon titleAccess="This file could not be shown" />
      </Box>
    );
  }
  const onError = (): void => setBroken(address);
  if (kind === 'video')
    return <Box component="video" controls preload="metadata" src={address} onError={onError} sx={look} />;
  const sized = address.startsWith('/media/') ? `${address}?w=${width * 2}` : address;
  return <Box component="img" src={sized} alt={alt} onError={onError} sx={look} />;
}
