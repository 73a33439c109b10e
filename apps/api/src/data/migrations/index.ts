import type { Migration } from 'kysely';
import { venues } from './001-venues';
import { people } from './002-people';
import { shop } from './003-shop';
import { orders } from './004-orders';
import { signIn } from './005-sign-in';
import { lane } from './006-lane';
import { media } from './007-media';
import { content } from './008-content';
import { prizes } from './009-prizes';
import { quiz } from './010-quiz';
import { manager } from './011-manager';
import { competitions } from './012-competitions';
import { polls } from './013-polls';
import { photos } from './014-photos';
import { lightshow } from './015-lightshow';
import { guide } from './016-guide';
import { hockey } from './017-hockey';

export const MIGRATIONS: Record<string, Migration> = {
  '001-venues': venues,
  '002-people': people,
  '003-shop': shop,
  '004-orders': orders,
  '005-sign-in': signIn,
  '006-lane': lane,
  '007-media': media,
  '008-content': content,
  '009-prizes': prizes,
  '010-quiz': quiz,
  '011-manager': manager,
  '012-competitions': competitions,
  '013-polls': polls,
  '014-photos': photos,
  '015-lightshow': lightshow,
  '016-guide': guide,
  '017-hockey': hockey,
};
