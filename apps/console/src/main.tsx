import { createRoot } from 'react-dom/client';
import { catalogueArea } from './catalogue';
import { StaffConsole } from './frame/shell/StaffConsole';
import { managerArea } from './manager';
import { nightArea } from './night';
import { offersArea } from './offers';
import { quizArea } from './quiz';

const AREAS = [nightArea, catalogueArea, offersArea, quizArea, managerArea];

createRoot(document.getElementById('root')!).render(<StaffConsole areas={AREAS} />);
