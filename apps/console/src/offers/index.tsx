import { exclusiveRecords, offerRecords } from '@arena/shared';
import OfferIcon from '@mui/icons-material/LocalOfferOutlined';
import ContentIcon from '@mui/icons-material/PlayCircleOutlined';
import type { ConsoleArea } from '../frame';
import { ExclusiveList } from './EventContent';
import { OfferList } from './EventOffers';
import { ExclusiveForm } from './ExclusiveForm';
import { OfferForm } from './OfferForm';

export const offersArea: ConsoleArea = {
  resources: [
    { records: offerRecords, noun: 'offer', nameOf: 'title', list: OfferList, form: OfferForm },
    {
      records: exclusiveRecords,
      noun: 'exclusive',
      nameOf: 'title',
      list: ExclusiveList,
      form: ExclusiveForm,
    },
  ],
  pages: [],
  menu: [
    { group: 'Programme', label: 'Offers', to: '/offers', icon: OfferIcon },
    { group: 'Programme', label: 'Exclusive content', to: '/exclusives', icon: ContentIcon },
  ],
};
