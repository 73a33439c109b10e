import type { CompetitionsTables } from './competitions';
import type { ContentTables } from './content';
import type { GuideTables } from './guide';
import type { HockeyTables } from './hockey';
import type { LaneTables } from './lane';
import type { LightshowTables } from './lightshow';
import type { ManagerTables } from './manager';
import type { MediaTables } from './media';
import type { OrderTables } from './orders';
import type { PeopleTables } from './people';
import type { PhotosTables } from './photos';
import type { PollsTables } from './polls';
import type { PrizesTables } from './prizes';
import type { QuizTables } from './quiz';
import type { ShopTables } from './shop';
import type { SignInTables } from './sign-in';
import type { VenueTables } from './venues';

export interface Tables
  extends
    VenueTables,
    PeopleTables,
    ShopTables,
    OrderTables,
    SignInTables,
    LaneTables,
    ManagerTables,
    MediaTables,
    ContentTables,
    PrizesTables,
    QuizTables,
    CompetitionsTables,
    PollsTables,
    PhotosTables,
    LightshowTables,
    GuideTables,
    HockeyTables {}
