import type { Profile } from '@arena/shared';
import type { ReactElement } from 'react';
import { catalogueArea } from './catalogue';
import { contestsArea } from './contests';
import { StaffConsole } from './frame/shell/StaffConsole';
import { guideArea } from './guide';
import { lightshowArea } from './lightshow';
import { managerArea } from './manager';
import { nightArea } from './night';
import { offersArea } from './offers';
import { photosArea } from './photos';
import { quizArea } from './quiz';

const AREAS = [
  nightArea,
  catalogueArea,
  offersArea,
  quizArea,
  contestsArea,
  photosArea,
  lightshowArea,
  guideArea,
  managerArea,
];

export default function AllAreas({ editor }: { editor: Profile }): ReactElement {
  return <StaffConsole areas={AREAS} editor={editor} />;
}
