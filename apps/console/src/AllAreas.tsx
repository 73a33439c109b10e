import type { Profile } from '@arena/shared';
import type { ReactElement } from 'react';
import { catalogueArea } from './catalogue';
import { StaffConsole } from './frame/shell/StaffConsole';
import { managerArea } from './manager';
import { nightArea } from './night';
import { offersArea } from './offers';
import { quizArea } from './quiz';

const AREAS = [nightArea, catalogueArea, offersArea, quizArea, managerArea];

export default function AllAreas({ editor }: { editor: Profile }): ReactElement {
  return <StaffConsole areas={AREAS} editor={editor} />;
}
